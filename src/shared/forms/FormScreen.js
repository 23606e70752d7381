import TrashIcon from 'lucide-react-native/icons/trash';
import { createContext, useContext, useEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button, ErrorText, ModalScreen } from '../components';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useFormSubmit } from './useFormSubmit';
import { hideToast } from '../utils/toast';

const FinishFormContext = createContext(null);

/** Returns `finishForm(action)`, for a control other than Save that completes the enclosing FormScreen. */
export function useFinishForm() {
  return useContext(FinishFormContext);
}

/** Holds the submission's state, so that a change to it does not render the whole form again. */
function FormFooter({ label, color, ...submitOptions }) {
  const { submitForm, isSubmitting, failureMessage } = useFormSubmit(submitOptions);
  return (
    <>
      <ErrorText message={failureMessage} />
      <Button label={label} color={color} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}

/**
 * A modal form with Save above the keyboard. `deleteAction` is `{ label, onDelete }`. The form closes
 * when `onSave(values)` or `onDelete()` resolves, unless it resolves to `false`.
 */
export function FormScreen({
  title,
  form,
  saveLabel,
  color,
  onSave,
  describeFailure,
  deleteAction,
  children,
}) {
  const closeWithoutConfirmation = useDiscardConfirmation(form.formState.isDirty);
  // Not useExclusiveAction, whose state would render the whole form again.
  const isLockedRef = useRef(false);

  // An Undo left over from the screen beneath could remove the record that this form edits.
  useEffect(hideToast, []);

  async function finishForm(action) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    let isFinished = false;
    try {
      isFinished = (await action()) !== false;
    } finally {
      // The buttons still receive taps while a finished form animates away.
      isLockedRef.current = isFinished;
    }
    if (isFinished) closeWithoutConfirmation();
  }

  const footer = (
    <FormFooter
      form={form}
      label={saveLabel}
      color={color}
      onSubmit={(values) => finishForm(() => onSave(values))}
      describeFailure={describeFailure}
    />
  );

  return (
    <FormProvider {...form}>
      <ModalScreen title={title} body="form" footer={footer}>
        <FinishFormContext value={finishForm}>{children}</FinishFormContext>
        {deleteAction && (
          <Button
            variant="destructive"
            icon={TrashIcon}
            label={deleteAction.label}
            onPress={() => finishForm(deleteAction.onDelete)}
          />
        )}
      </ModalScreen>
    </FormProvider>
  );
}
