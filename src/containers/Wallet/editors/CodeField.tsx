import { useField } from 'formik';
import type { ComponentProps } from 'react';

import { FormTextField } from '../../../components/form/FormTextField';

interface CodeFieldProps extends ComponentProps<typeof FormTextField> {
  /** Rewrites the text once the caret has left it. */
  formatOnBlur?(text: string): string;
}

/** A monospaced field for a number or code, without autocorrect. */
export function CodeField({
  formatOnBlur = text => text,
  ...props
}: CodeFieldProps) {
  const [{ value }, , helpers] = useField<string>(props.name);
  return (
    <FormTextField
      isVerbatim
      variant="mono"
      onBlur={() => {
        void helpers.setTouched(true, false);
        void helpers.setValue(formatOnBlur(value));
      }}
      {...props}
    />
  );
}
