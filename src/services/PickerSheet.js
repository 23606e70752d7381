import { useState } from 'react';
import { Keyboard } from 'react-native';

import { BottomSheet, Button } from '@/shared/components';

/** Hosts an inline picker, `renderInput(draftValue, setDraftValue)`, in a sheet. Done commits the draft. */
export function PickerSheet({ title, value, onChange, renderInput, children: renderTrigger }) {
  const [draftValue, setDraftValue] = useState(null);

  function openSheet() {
    Keyboard.dismiss();
    setDraftValue(value);
  }

  function commitDraft() {
    setDraftValue(null);
    onChange(draftValue);
  }

  return (
    <>
      {renderTrigger(openSheet)}
      {draftValue !== null && (
        <BottomSheet title={title} onClose={() => setDraftValue(null)}>
          {renderInput(draftValue, setDraftValue)}
          <Button label="Done" onPress={commitDraft} />
        </BottomSheet>
      )}
    </>
  );
}
