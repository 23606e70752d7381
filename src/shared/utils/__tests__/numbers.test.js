import { calculateProgress, parseNumber } from '../numbers';

describe('parseNumber', () => {
  it.each([
    ['82,4', 82.4],
    ['82.4', 82.4],
    [' 82 ', 82],
    ['82.', 82],
    [',5', 0.5],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each(['8,2,4', '1 5', '1e3', '0x10', 'Infinity', 'ten', '.'])('returns NaN for "%s"', (text) => {
    expect(parseNumber(text)).toBeNaN();
  });

  it('returns null for blank text', () => {
    expect(parseNumber('  ')).toBeNull();
  });

  it.each(['1,200', '1.200', '1 200'])('parses "%s" as 1200 in an integer field', (text) => {
    expect(parseNumber(text, { isInteger: true })).toBe(1200);
  });
});

describe('calculateProgress', () => {
  it.each([0, null])('returns 0 for a target of %s', (target) => {
    expect(calculateProgress(0, target)).toBe(0);
  });

  it('returns 1 above the target', () => {
    expect(calculateProgress(120, 95)).toBe(1);
  });
});
