import {View} from 'react-native';

import {joinClasses} from '../theme/joinClasses';
import {toneFillClasses, type Tone} from '../theme/tones';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

/** `solid` is the full lime badge of the hero card. */
export type BadgeTone = Tone | 'solid';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  className?: string;
}

export function Badge({label, tone = 'neutral', icon, className}: BadgeProps) {
  const fillClass = tone === 'solid' ? 'bg-accent' : toneFillClasses[tone];
  const textTone = tone === 'solid' ? 'onAccent' : tone;

  return (
    <View
      className={joinClasses(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        fillClass,
        className,
      )}>
      {icon && <Icon name={icon} size={14} tone={textTone} variant="Bold" />}
      <Text
        variant="caption"
        weight="semibold"
        tone={textTone}
        maxFontSizeMultiplier={1.5}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}
