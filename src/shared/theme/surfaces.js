import { colors, radii } from './tokens';

const BORDER = { borderWidth: 1, borderColor: colors.border };

export const surfaceStyles = {
  card: { ...BORDER, backgroundColor: colors.card, borderRadius: radii.card },
  row: { ...BORDER, backgroundColor: colors.card, borderRadius: radii.row },
  field: { ...BORDER, backgroundColor: colors.field, borderRadius: radii.field },
  chip: { ...BORDER, backgroundColor: colors.field, borderRadius: radii.pill },
};
