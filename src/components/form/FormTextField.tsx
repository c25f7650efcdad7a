import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** Rewrites each edit, for example to group a card number. */
  formatText?(text: string, previousText: string): string;
  /** Shows the error while typing, without waiting for the field to blur. */
  validatesWhileTyping?: boolean;
}

/** A TextField bound to the string `name` of the enclosing Formik form. */
export function FormTextField({
  name,
  formatText = text => text,
  validatesWhileTyping = false,
  ...props
}: FormTextFieldProps) {
  const [{ value }, { touched, error }, helpers] = useField<string>(name);
  const showsError = touched || (validatesWhileTyping && value !== '');
  return (
    <TextField
      value={value}
      error={showsError ? error : undefined}
      onChangeText={text => void helpers.setValue(formatText(text, value))}
      onBlur={() => void helpers.setTouched(true)}
      {...props}
    />
  );
}
