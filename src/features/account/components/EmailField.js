import { TextField } from '@/shared/forms';

/** iOS pairs a saved password with the field whose content type is `username`. */
export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
