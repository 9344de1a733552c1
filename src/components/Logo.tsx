import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {brandColors} from '../theme/colors';
import {useTheme} from '../theme/ThemeProvider';
import {Text} from './Text';

/** The app icon beside the app's name. */
export function Logo() {
  const {colorScheme, colors} = useTheme();

  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden>
        <Svg width={44} height={44} viewBox="0 0 44 44">
          <Rect
            width={44}
            height={44}
            rx={13}
            fill={colorScheme === 'dark' ? colors.muted : brandColors.black}
          />
          <Rect
            x={10}
            y={9}
            width={3}
            height={27}
            rx={1.5}
            fill={brandColors.violet}
          />
          <Path
            d="M16 11.5 34.5 19 16 26.5Z"
            fill={brandColors.lime}
            stroke={brandColors.lime}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="heading">Pennant</Text>
    </View>
  );
}
