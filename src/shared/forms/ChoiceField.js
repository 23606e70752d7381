import { FieldFrame } from './FieldFrame';
import { useChoiceController } from './useChoiceController';

/**
 * Binds a control with `label`, `value` and `onChange` props to a form field, for example
 * `as={SegmentedControl}`. With `isLabelHidden`, only screen readers get the label. With
 * `isClearable`, choosing the selected value again sets null.
 */
export function ChoiceField({
  as: Control,
  name,
  label,
  hint,
  isLabelHidden = false,
  isClearable = false,
  onChange,
  ...controlProps
}) {
  const { value, setValue, error, viewRef } = useChoiceController({ name, onChange });
  const chooseValue = (chosenValue) => setValue(isClearable && chosenValue === value ? null : chosenValue);

  return (
    <FieldFrame ref={viewRef} label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <Control label={label} value={value} onChange={chooseValue} {...controlProps} />
    </FieldFrame>
  );
}
