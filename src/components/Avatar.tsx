import {View} from 'react-native';

import {getInitials} from '../formatters/names';
import {joinClasses} from '../theme/joinClasses';
import {toneFillClasses, type Tone} from '../theme/tones';
import {Text, type TextVariant} from './Text';

const sizes = {
  small: {sizeClass: 'h-8 w-8', textVariant: 'caption'},
  medium: {sizeClass: 'h-11 w-11', textVariant: 'label'},
} satisfies Record<string, {sizeClass: string; textVariant: TextVariant}>;

const AVATAR_TONES: Tone[] = ['accent', 'info', 'warning', 'success'];

/** Hashes the name, so that a person has the same colour on every screen. */
function getNameTone(name: string): Tone {
  const hash = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'info';
}

interface AvatarProps {
  /** The person's full name. */
  name: string;
  size?: keyof typeof sizes;
  /** `solid` is the violet avatar of the hero card. */
  variant?: 'soft' | 'solid';
}

export function Avatar({name, size = 'medium', variant = 'soft'}: AvatarProps) {
  const tone = getNameTone(name);
  const isSolid = variant === 'solid';
  const {sizeClass, textVariant} = sizes[size];

  return (
    <View
      aria-hidden
      className={joinClasses(
        'items-center justify-center rounded-full',
        sizeClass,
        isSolid ? 'bg-own' : toneFillClasses[tone],
      )}>
      <Text
        variant={textVariant}
        weight="semibold"
        tone={isSolid ? 'onOwn' : tone}
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
