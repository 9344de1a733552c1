import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import {DateField, type DateFieldProps} from './DateField';
import {TextField, type TextFieldProps} from './TextField';

interface BindingProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. It shows the error's message as it is. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: BindingProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>) {
  const {field, fieldState} = useController({control, name});

  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...dateFieldProps
}: BindingProps<Values, Output> &
  Omit<DateFieldProps, 'value' | 'onChange' | 'error'>) {
  const {field, fieldState} = useController({control, name});

  return (
    <DateField
      {...dateFieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
