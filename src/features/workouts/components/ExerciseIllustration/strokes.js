import { colors } from '@/shared/theme';

// The shades are opaque, because translucent limbs would darken where they overlap.
const BRAND_SHADES = { light: '#A9F5DB', muted: '#6DB9A0', dark: '#31A984', darkest: '#237A61' };
const FURNITURE_SHADES = { light: '#66707F', dark: '#4A5361', darkest: '#333C47' };

/** Line width, in pose units, and color of each body part and prop material. */
export const STROKES = {
  head: { width: 23, color: colors.brand },
  nose: { width: 6, color: colors.brand },
  torso: { width: 22, color: colors.brand },
  frontTorso: { width: 12, color: colors.brand, isFilled: true },
  arm: { width: 10, color: BRAND_SHADES.light },
  farArm: { width: 10, color: BRAND_SHADES.muted },
  leg: { width: 14, color: BRAND_SHADES.dark },
  farLeg: { width: 14, color: BRAND_SHADES.darkest },

  floor: { width: 1.5, color: FURNITURE_SHADES.dark },
  frame: { width: 5, color: FURNITURE_SHADES.dark },
  panel: { width: 4, color: FURNITURE_SHADES.darkest, isFilled: true },
  seam: { width: 1.5, color: FURNITURE_SHADES.dark },
  pad: { width: 8, color: FURNITURE_SHADES.light },
  roller: { width: 15, color: colors.textFaint },
  flywheel: { width: 40, color: FURNITURE_SHADES.dark },
  cable: { width: 1.5, color: colors.textSoft },
  band: { width: 3, color: colors.calories },
  handle: { width: 4, color: colors.textSoft },
  plate: { width: 7, color: colors.text },

  sequenceArrow: { width: 2.5, color: colors.textFaint },
  motionArrow: { width: 2.5, color: colors.mood },
};
