import { useController } from 'react-hook-form';

import { useScrollToView } from '../components';

/**
 * useController for a field without a text input. react-hook-form focuses the first invalid field,
 * which here means scrolling to the view that has `viewRef`. `onChange` is called after each change.
 */
export function useChoiceController({ name, onChange }) {
  const { field, fieldState } = useController({ name });
  const scrollToView = useScrollToView();

  function setValue(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return {
    value: field.value,
    setValue,
    error: fieldState.error,
    viewRef: (view) => field.ref({ focus: () => view && scrollToView(view) }),
  };
}
