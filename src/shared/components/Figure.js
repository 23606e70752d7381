import { Text } from './Text';

/** A number with its `unit` in smaller type on the same baseline. */
export function Figure({ value, unit, variant = 'figure', color }) {
  return (
    <Text variant={variant} color={color}>
      {value}
      {unit && <Text variant={variant === 'figure' ? 'caption' : 'description'}> {unit}</Text>}
    </Text>
  );
}
