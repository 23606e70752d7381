import { useFormSubmit, useSchemaForm } from '@/shared/forms';

import { describeAccountFailure } from '../utils/describeAccountFailure';

const FIELD_NAME_BY_CODE = {
  invalid_email: 'email',
  email_taken: 'email',
  password_too_common: 'password',
  invalid_credentials: 'currentPassword',
  invalid_code: 'code',
};

/** A form that is sent to the server. A refusal that concerns one field becomes that field's error. */
export function useAccountForm({ schema, defaultValues, onSubmit }) {
  const form = useSchemaForm({ schema, defaultValues });

  function describeFailure(error) {
    const message = describeAccountFailure(error);
    const fieldName = FIELD_NAME_BY_CODE[error.code];
    if (!fieldName || !schema.fields[fieldName]) return message;

    form.setError(fieldName, { message }, { shouldFocus: true });
    return null;
  }

  return { form, ...useFormSubmit({ form, onSubmit, describeFailure }) };
}
