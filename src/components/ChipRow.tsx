import {ScrollView, View} from 'react-native';

import {joinClasses} from '../theme/joinClasses';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useScrollToSelection} from './useScrollToSelection';

export interface SingleChoiceProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for screen readers. */
  accessibilityLabel?: string;
}

/** A filter that scrolls from edge to edge, directly below a header. */
export function ChipRow<Value extends string | null>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SingleChoiceProps<Value>) {
  const {scrollViewRef, scrollToSelection} = useScrollToSelection();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="-mt-1 mb-2.5">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={isSelected ? scrollToSelection : undefined}
              className="min-h-11 justify-center">
              <View
                className={joinClasses(
                  'max-w-64 rounded-full px-4 py-[9px]',
                  isSelected ? 'bg-inverse' : 'bg-surface',
                )}>
                <Text
                  variant="label"
                  numberOfLines={1}
                  tone={isSelected ? 'onInverse' : 'primary'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
