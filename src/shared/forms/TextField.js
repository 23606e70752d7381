import { useController, useFormContext } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

/** The return key moves to the field named `nextName`. Other props go to the TextInput. */
export function TextField({ name, label, hint, nextName, ...inputProps }) {
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const returnKeyProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** Holds text, which `createNumberRule` converts. */
export function NumberField({ isInteger = false, ...fieldProps }) {
  return <TextField inputMode={isInteger ? 'numeric' : 'decimal'} selectTextOnFocus {...fieldProps} />;
}
