import {Pressable, type PressableProps} from 'react-native';

import {joinClasses} from '../theme/joinClasses';

/** A Pressable with the button role and pressed feedback. */
export function Touchable({className, ...pressableProps}: PressableProps) {
  return (
    <Pressable
      role="button"
      className={joinClasses('active:opacity-70', className)}
      {...pressableProps}
    />
  );
}
