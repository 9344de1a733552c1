import {joinClasses} from '../theme/joinClasses';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const fillClasses = {
  surface: 'bg-surface',
  muted: 'bg-muted',
  plain: 'bg-transparent',
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof fillClasses;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  disabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        fillClasses[variant],
        disabled && 'opacity-40',
      )}>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}
