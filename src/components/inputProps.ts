import type {TextFieldProps} from './TextField';

export const emailInputProps = {
  icon: 'mail',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password with the field marked as its user name.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const passwordInputProps = {
  icon: 'lock',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'go',
} satisfies Partial<TextFieldProps>;

export const nextFieldProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;
