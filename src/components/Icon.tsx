import {View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {textToneColors, type TextTone} from '../theme/tones';
import {icons} from './icons';

export type IconName = keyof typeof icons;
export type IconVariant = 'Linear' | 'Bold' | 'Bulk';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  variant?: IconVariant;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({
  name,
  size = 22,
  tone = 'primary',
  variant = 'Linear',
}: IconProps) {
  const {colors} = useTheme();
  const Glyph = icons[name];

  return (
    <View aria-hidden>
      <Glyph
        size={size}
        variant={variant}
        color={colors[textToneColors[tone]]}
      />
    </View>
  );
}
