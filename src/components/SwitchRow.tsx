import {View} from 'react-native';
import Animated from 'react-native-reanimated';

import {joinClasses} from '../theme/joinClasses';
import {durationsMs} from '../theme/metrics';
import {RowContent, type RowContentProps} from './ListRow';
import {Touchable} from './Touchable';
import {useTransitionStyle} from './useTransitionStyle';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({
  value,
  onValueChange,
  disabled = false,
  ...contentProps
}: SwitchRowProps) {
  const transitionStyle = useTransitionStyle('transform', durationsMs.press);
  const thumbStyle = {transform: [{translateX: value ? THUMB_TRAVEL : 0}]};

  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={value}
      accessibilityHint={contentProps.subtitle}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className={disabled ? 'opacity-40' : undefined}>
      <RowContent {...contentProps}>
        <View
          className={joinClasses(
            'h-8 w-13 items-start rounded-full p-1',
            value ? 'bg-accent' : 'bg-track',
          )}>
          <Animated.View style={[thumbStyle, transitionStyle]}>
            <View
              className={joinClasses(
                'h-6 w-6 rounded-full',
                value ? 'bg-on-accent' : 'bg-outline',
              )}
            />
          </Animated.View>
        </View>
      </RowContent>
    </Touchable>
  );
}
