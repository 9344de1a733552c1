import {View} from 'react-native';

import {joinClasses} from '../theme/joinClasses';
import {toneFillClasses, type Tone} from '../theme/tones';
import {Icon, type IconName, type IconVariant} from './Icon';

const sizes = {
  medium: {sizeClass: 'h-11 w-11', iconSize: 22},
  large: {sizeClass: 'h-[104px] w-[104px]', iconSize: 52},
};

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof sizes;
  variant?: IconVariant;
}

export function IconCircle({
  icon,
  tone = 'info',
  size = 'medium',
  variant = 'Bold',
}: IconCircleProps) {
  const {sizeClass, iconSize} = sizes[size];

  return (
    <View
      className={joinClasses(
        'items-center justify-center rounded-full',
        sizeClass,
        toneFillClasses[tone],
      )}>
      <Icon name={icon} size={iconSize} tone={tone} variant={variant} />
    </View>
  );
}
