import { createMeasureRule, createNumberRule, createTextRule } from '../rules';

const weightRule = createMeasureRule({ noun: 'a weight', limits: { min: 30, max: 350 } });
const kcalRule = createNumberRule({
  noun: 'calories',
  limits: { min: 0, max: 5000 },
  isInteger: true,
  isOptional: true,
});

function validateWeight(text, unit) {
  return weightRule.validateSync({ unit, majorText: '', text, storedValue: null });
}

it.each([
  ['kg', 'Enter a weight between 30\u00A0kg and 350\u00A0kg.'],
  ['lb', 'Enter a weight between 66.2\u00A0lb and 771.6\u00A0lb.'],
  ['st', 'Enter a weight between 4\u00A0st\u00A010.2\u00A0lb and 55\u00A0st\u00A01.6\u00A0lb.'],
])('states the weight limits in %s', (unit, expectedMessage) => {
  expect(() => validateWeight('1', unit)).toThrow(expectedMessage);
});

it.each([
  ['66.2', 30.028],
  ['771.6', 349.992],
])('accepts the stated limit of %s lb', (text, expectedKg) => {
  expect(validateWeight(text, 'lb')).toBe(expectedKg);
});

it.each(['', '8,2,4', '-80'])('rejects the weight "%s"', (text) => {
  expect(() => validateWeight(text, 'kg')).toThrow('Enter a weight between 30\u00A0kg and 350\u00A0kg.');
});

it('converts a blank optional number to null', () => {
  expect(kcalRule.validateSync('')).toBeNull();
});

it('rejects a fraction in an integer field', () => {
  expect(() => kcalRule.validateSync('1,2')).toThrow('Enter calories as a whole number.');
});

it('rejects text above its length limit', () => {
  expect(() => createTextRule({ maxLength: 3 }).validateSync('four')).toThrow('Use 3 characters or fewer.');
});
