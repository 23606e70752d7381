import { PickerSheet } from '@/services/PickerSheet';
import { colors, fontFamilies, radii, space } from '@/shared/theme';

const INPUT_STYLE = {
  colorScheme: 'dark',
  padding: space.card,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.field,
  background: colors.field,
  font: `17px ${fontFamilies.semibold}`,
};

/** @param {import('@/services/DateTimePicker').DateTimePickerProps} props */
export function BrowserDateTimePicker(props) {
  const renderInput = (value, onChange) => (
    <input
      required
      aria-label={props.title}
      type={props.mode}
      defaultValue={value}
      min={props.minimumDate ?? '2000-01-01'}
      max={props.maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
  return <PickerSheet {...props} renderInput={renderInput} />;
}
