export { surfaceStyles } from './surfaces';
export { colors, getTint, radii, sizes, space } from './tokens';
export { fontFamilies, typography } from './typography';
