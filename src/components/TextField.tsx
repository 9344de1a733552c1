import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';

import {joinClasses} from '../theme/joinClasses';
import {useTheme} from '../theme/ThemeProvider';
import {Field, InputFrame, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';

interface InputProps extends TextInputProps {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

/** A framed text input without a visible label. */
export function Input({
  icon,
  isInvalid,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps & {isInvalid?: boolean; trailing?: ReactNode}) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isReadOnly = inputProps.readOnly || inputProps.editable === false;

  return (
    <InputFrame
      isFocused={isFocused}
      isInvalid={isInvalid}
      isReadOnly={isReadOnly}>
      {icon && (
        <View className="pl-3.5">
          <Icon name={icon} size={20} tone="secondary" />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.secondary}
        selectionColor={colors.highlight}
        maxFontSizeMultiplier={2}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={joinClasses(
          'min-h-12 min-w-0 flex-1 px-3 py-2 font-regular text-input',
          isReadOnly ? 'text-secondary' : 'text-primary',
        )}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

export type TextFieldProps = FieldProps & InputProps;

/** `secureTextEntry` adds the button that shows and hides the password. */
export function TextField({
  label,
  error,
  hint,
  secureTextEntry = false,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} error={error} hint={hint}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={
          secureTextEntry && (
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eyeSlash' : 'eye'}
              label={
                isRevealed
                  ? t('components.hidePassword')
                  : t('components.showPassword')
              }
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {includeFontPadding: false},
});
