import { Formik, type FormikConfig } from 'formik';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import type { TextFieldProps } from '../../components/form/TextField';
import { StepScreen, type StepScreenProps } from './StepScreen';

export type SubmitKeyProps = Pick<
  TextFieldProps,
  'returnKeyType' | 'onSubmitEditing'
>;

interface FormStepProps<Values>
  extends
    Omit<StepScreenProps, 'footer' | 'children'>,
    Pick<
      FormikConfig<Values>,
      'initialValues' | 'validationSchema' | 'onSubmit'
    > {
  submitLabel: string;
  /** Receives the props that make the last field's return key submit. */
  children(submitKeyProps: SubmitKeyProps): ReactNode;
}

/** A step that is a form. Its values stay in this component's memory. */
export function FormStep<Values extends object>({
  initialValues,
  validationSchema,
  onSubmit,
  submitLabel,
  children,
  ...stepProps
}: FormStepProps<Values>) {
  return (
    <Formik {...{ initialValues, validationSchema, onSubmit }}>
      {({ submitForm, isSubmitting }) => {
        const submit = () => void (isSubmitting || submitForm());
        return (
          <StepScreen
            {...stepProps}
            footer={
              <Button
                label={submitLabel}
                isBusy={isSubmitting}
                onPress={submit}
              />
            }
          >
            {children({ returnKeyType: 'done', onSubmitEditing: submit })}
          </StepScreen>
        );
      }}
    </Formik>
  );
}
