import { FormProvider } from 'react-hook-form';

import { Button, ErrorText, ModalScreen, Text } from '@/shared/components';

/** `accountForm` is the result of useAccountForm. Unlike a FormScreen, it stays open after submitting. */
export function AccountFormScreen({ title, description, accountForm, submitLabel, children }) {
  const { form, submitForm, isSubmitting, failureMessage } = accountForm;
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  const footer = (
    <>
      {!hasFieldErrors && <ErrorText message={failureMessage} />}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <FormProvider {...form}>
      <ModalScreen title={title} body="form" footer={footer}>
        <Text variant="description">{description}</Text>
        {children}
      </ModalScreen>
    </FormProvider>
  );
}
