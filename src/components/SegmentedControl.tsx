import {View} from 'react-native';

import {joinClasses} from '../theme/joinClasses';
import {MAX_BAR_FONT_SCALE} from '../theme/metrics';
import type {SingleChoiceProps} from './ChipRow';
import {TabList} from './TabList';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  className,
}: SingleChoiceProps<Value> & {className?: string}) {
  return (
    <TabList
      aria-label={accessibilityLabel}
      className={joinClasses(
        'flex-row flex-wrap rounded-3xl bg-muted',
        className,
      )}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-w-[28%] grow p-1">
            <View
              // Android drops the radius of a flattened view that later gets a fill.
              collapsable={false}
              className={joinClasses(
                'items-center rounded-[20px] px-2 py-[9px]',
                isSelected && 'bg-raised',
              )}>
              <Text
                variant="label"
                tone={isSelected ? 'primary' : 'secondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}
