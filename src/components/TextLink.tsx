import {joinClasses} from '../theme/joinClasses';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A secondary action beside a heading, such as "See all". */
export function TextLink({label, onPress, disabled = false}: TextLinkProps) {
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-11 min-w-11 shrink justify-center',
        disabled && 'opacity-40',
      )}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
    </Touchable>
  );
}
