import {StyleSheet, View} from 'react-native';
import {CodeField as CodeInput} from 'react-native-confirmation-code-field';

import {Field, InputFrame, type FieldProps} from './Field';
import {Text} from './Text';

export const CODE_LENGTH = 6;

interface CodeFieldProps extends FieldProps {
  value: string;
  onChangeText: (code: string) => void;
  autoFocus?: boolean;
}

/** One input for the six digits of an e-mailed code, drawn as cells. */
export function CodeField({
  value,
  onChangeText,
  autoFocus,
  ...fieldProps
}: CodeFieldProps) {
  return (
    <Field {...fieldProps}>
      <CodeInput
        aria-label={fieldProps.label}
        value={value}
        onChangeText={text => onChangeText(text.replace(/\D/g, ''))}
        cellCount={CODE_LENGTH}
        autoFocus={autoFocus}
        inputMode="numeric"
        textContentType="oneTimeCode"
        autoComplete="one-time-code"
        rootStyle={styles.cells}
        renderCell={({index, symbol, isFocused}) => (
          <View key={index} aria-hidden className="flex-1">
            <InputFrame
              isFocused={isFocused}
              isInvalid={Boolean(fieldProps.error)}
              className="h-15 justify-center">
              <Text variant="title">{symbol}</Text>
            </InputFrame>
          </View>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({cells: {gap: 8}});
