import {View} from 'react-native';

import {joinClasses} from '../theme/joinClasses';
import {Icon} from './Icon';
import {RowContent, type RowContentProps} from './ListRow';
import {Touchable} from './Touchable';

interface OptionRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function OptionRow({
  role = 'radio',
  isSelected,
  onPress,
  disabled = false,
  ...contentProps
}: OptionRowProps) {
  const isRadio = role === 'radio';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={disabled ? 'opacity-40' : undefined}>
      <RowContent {...contentProps}>
        {isSelected && (
          <Icon
            name={isRadio ? 'checkCircle' : 'checkSquare'}
            variant="Bold"
            size={28}
          />
        )}
        {!isSelected && (
          <View
            className={joinClasses(
              'm-0.5 h-6 w-6 border-[1.5px] border-outline',
              isRadio ? 'rounded-full' : 'rounded-lg',
            )}
          />
        )}
      </RowContent>
    </Touchable>
  );
}
