import { useController } from 'react-hook-form';

import { Columns } from '../components';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { UNITS } from '../utils/measures';

/** Edits a MeasureInput: one box, or two for stones and pounds or feet and inches. */
export function MeasureField({ name, label, hint, placeholder, autoFocus }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const { symbol, major } = UNITS[value.unit];

  const getPartProps = (partName) => ({
    value: value[partName],
    onChangeText: (text) => onChange({ ...value, [partName]: text, storedValue: null }),
    onBlur,
    isInvalid: fieldState.invalid,
    returnKeyType: 'done',
    selectTextOnFocus: true,
  });
  const firstInputProps = { ref, placeholder, autoFocus };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      {major ? (
        <Columns>
          <Input
            label={`${label}, ${major.symbol}`}
            unit={major.symbol}
            inputMode="numeric"
            {...firstInputProps}
            {...getPartProps('majorText')}
          />
          <Input label={`${label}, ${symbol}`} unit={symbol} inputMode="decimal" {...getPartProps('text')} />
        </Columns>
      ) : (
        <Input
          label={label}
          unit={symbol}
          inputMode="decimal"
          {...firstInputProps}
          {...getPartProps('text')}
        />
      )}
    </FieldFrame>
  );
}
