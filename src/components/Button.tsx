import {useState} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {joinClasses} from '../theme/joinClasses';
import {durationsMs} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {textToneColors, type TextTone} from '../theme/tones';
import {Icon, type IconName} from './Icon';
import {Text, type TextVariant} from './Text';
import {useTransitionStyle} from './useTransitionStyle';

const variants = {
  primary: {fillClass: 'bg-inverse', tone: 'onInverse'},
  accent: {fillClass: 'bg-accent', tone: 'onAccent'},
  secondary: {fillClass: 'bg-muted', tone: 'primary'},
  surface: {fillClass: 'bg-surface', tone: 'primary'},
  destructive: {fillClass: 'bg-error-soft', tone: 'error'},
  text: {fillClass: 'bg-transparent', tone: 'primary'},
} satisfies Record<string, {fillClass: string; tone: TextTone}>;

const sizes = {
  large: {sizeClass: 'min-h-13 px-6', textVariant: 'subheading'},
  small: {sizeClass: 'min-h-11 min-w-[68px] px-4', textVariant: 'label'},
} satisfies Record<string, {sizeClass: string; textVariant: TextVariant}>;

export type ButtonVariant = keyof typeof variants;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof sizes;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  /** Layout within the parent, such as `flex-1` or `self-center`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const {colors} = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const transitionStyle = useTransitionStyle(
    ['transform', 'opacity'],
    durationsMs.press,
  );
  const {fillClass, tone} = variants[variant];
  const {sizeClass, textVariant} = sizes[size];
  const pressStyle = {
    opacity: isPressed ? 0.8 : 1,
    transform: [{scale: isPressed ? 0.98 : 1}],
  };

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      className={joinClasses(
        'max-w-full',
        disabled && 'opacity-40',
        className,
      )}>
      <Animated.View style={[pressStyle, transitionStyle]}>
        <View
          className={joinClasses(
            'flex-row items-center justify-center gap-2 rounded-full py-2',
            fillClass,
            sizeClass,
          )}>
          {isLoading && (
            <ActivityIndicator
              aria-hidden
              color={colors[textToneColors[tone]]}
            />
          )}
          {icon && !isLoading && <Icon name={icon} size={18} tone={tone} />}
          <Text
            variant={textVariant}
            weight="semibold"
            tone={tone}
            className="shrink text-center">
            {label}
          </Text>
        </View>
      </Animated.View>
    </Pressable>
  );
}
