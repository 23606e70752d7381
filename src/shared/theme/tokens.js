export const colors = {
  background: '#0B0D10',
  card: '#15181D',
  field: '#1D2128',
  border: '#2A2F38',
  scrim: 'rgba(0, 0, 0, 0.6)',

  text: '#F4F6F8',
  textSoft: '#A9B1BD',
  textFaint: '#8C95A3',
  error: '#FF7A70',

  brand: '#4ADEB0',
  movement: '#4ADEB0',
  weight: '#4ADEB0',
  medication: '#B49CFF',
  protein: '#FF8FB1',
  calories: '#FFA65C',
  water: '#55C5FF',
  mood: '#FFD95A',
  pro: '#FFD95A',
};

export const space = { tiny: 4, small: 8, gap: 12, card: 16, screen: 20, section: 24 };

export const radii = { badge: 10, tile: 12, field: 14, row: 16, card: 20, pill: 999 };

/** Minimums, so that large text can grow a control. */
export const sizes = { touchTarget: 44, field: 52, button: 54, tabBar: 56 };

const TINT_OPACITY = 0.14;

/** Returns `hexColor` (#RRGGBB) with an alpha channel. The default suits icon tiles and ring tracks. */
export function getTint(hexColor, opacity = TINT_OPACITY) {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}
