import { convertMeasureInput, createMeasureInput, parseMeasureInput } from '../measureInput';
import { formatMeasure, formatMeasureChange } from '../measures';

function buildTypedInput(fields) {
  return { majorText: '', text: '', storedValue: null, ...fields };
}

describe('formatMeasure', () => {
  it('formats 63.49 kg as 10 st 0 lb', () => {
    expect(formatMeasure(63.49, 'st')).toBe('10 st 0 lb');
  });

  it('formats 182.5 cm as 6 ft 0 in', () => {
    expect(formatMeasure(182.5, 'ft')).toBe('6 ft 0 in');
  });
});

describe('formatMeasureChange', () => {
  it('rounds a loss of 1.75 kg to 1.8 kg', () => {
    expect(formatMeasureChange(-1.75, 'kg')).toBe('−1.8 kg');
  });

  it('gives no sign to a change that rounds to zero', () => {
    expect(formatMeasureChange(-0.02, 'kg')).toBe('0 kg');
  });
});

describe('parseMeasureInput', () => {
  it('stores enough digits to display 207.3 lb again', () => {
    const kg = parseMeasureInput(buildTypedInput({ unit: 'lb', text: '207.3' }));

    expect(formatMeasure(kg, 'lb')).toBe('207.3 lb');
  });

  it('keeps the exact value of an untouched input across a unit change', () => {
    const input = convertMeasureInput(createMeasureInput(94.03, 'kg'), 'st');

    expect(parseMeasureInput(input)).toBe(94.03);
  });

  it('adds feet and inches', () => {
    expect(parseMeasureInput(buildTypedInput({ unit: 'ft', majorText: '5', text: '7' }))).toBe(170.18);
  });

  it('returns NaN for a fraction in the feet part', () => {
    expect(parseMeasureInput(buildTypedInput({ unit: 'ft', majorText: '5.7' }))).toBeNaN();
  });

  it('returns NaN for 14 or more pounds beside stones', () => {
    expect(parseMeasureInput(buildTypedInput({ unit: 'st', majorText: '14', text: '196' }))).toBeNaN();
  });
});
