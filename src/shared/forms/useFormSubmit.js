import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { SAVE_FAILED_MESSAGE } from '../copy/messages';
import { useExclusiveAction } from '../hooks/useExclusiveAction';

/** The field with the error may be scrolled out of view. */
const INVALID_FORM_MESSAGE = 'Check the marked answers above.';

function describeSaveFailure(error) {
  console.error(error);
  return SAVE_FAILED_MESSAGE;
}

/**
 * `submitForm` validates `form` and passes its values to `onSubmit`, one call at a time. If that
 * rejects, the typed values stay and `failureMessage` is `describeFailure(error)`.
 */
export function useFormSubmit({ form, onSubmit, describeFailure = describeSaveFailure }) {
  const [failureMessage, setFailureMessage] = useState(null);
  const { errors } = useFormState({ control: form.control });

  const [submitForm, isSubmitting] = useExclusiveAction(async () => {
    setFailureMessage(null);
    // `onSubmit` runs after handleSubmit has finished, which would otherwise undo a form.reset in it.
    let validValues = null;
    await form.handleSubmit((values) => {
      validValues = values;
    })();
    if (!validValues) return;

    try {
      await onSubmit(validValues);
    } catch (error) {
      setFailureMessage(describeFailure(error));
    }
  });

  const hasFieldErrors = Object.keys(errors).length > 0;
  return { submitForm, isSubmitting, failureMessage: hasFieldErrors ? INVALID_FORM_MESSAGE : failureMessage };
}
