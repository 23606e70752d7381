import TrashIcon from 'lucide-react-native/icons/trash';
import { createContext, useContext, useEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button, ErrorText, ModalScreen } from '../components';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useFormSubmit } from './useFormSubmit';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { hideToast } from '../utils/toast';

const FinishFormContext = createContext(null);

/** Returns `finishForm(action)`, for a control other than Save that completes the enclosing FormScreen. */
export function useFinishForm() {
  return useContext(FinishFormContext);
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
  // The buttons still receive taps while the screen animates away.
  const isFinishedRef = useRef(false);

  // An Undo left over from the screen beneath could remove the record that this form edits.
  useEffect(hideToast, []);

  const [finishForm] = useExclusiveAction(async (action) => {
    if (isFinishedRef.current) return;
    isFinishedRef.current = (await action()) !== false;
    if (isFinishedRef.current) closeWithoutConfirmation();
  });
  const { submitForm, isSubmitting, failureMessage } = useFormSubmit({
    form,
    onSubmit: (values) => finishForm(() => onSave(values)),
    describeFailure,
  });

  const footer = (
    <>
      <ErrorText message={failureMessage} />
      <Button label={saveLabel} color={color} isBusy={isSubmitting} onPress={submitForm} />
    </>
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
