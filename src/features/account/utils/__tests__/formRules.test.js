import { codeRule, emailRule, newPasswordRule } from '../formRules';

it('trims an email address and makes it lower case', () => {
  expect(emailRule.validateSync(' User@Evenpace.test ')).toBe('user@evenpace.test');
});

it.each([
  ['7 characters', 'a'.repeat(7), false],
  ['8 characters', 'a'.repeat(8), true],
  ['128 characters', 'a'.repeat(128), true],
  ['129 characters', 'a'.repeat(129), false],
  ['4 emoji', '🙂'.repeat(4), false],
])('validates a new password of %s as the server does', (_description, password, isValid) => {
  expect(newPasswordRule.isValidSync(password)).toBe(isValid);
});

it('keeps the spaces around a password', () => {
  expect(newPasswordRule.validateSync(' steady pace ')).toBe(' steady pace ');
});

it('removes the spaces from a pasted code and keeps its leading zero', () => {
  expect(codeRule.validateSync(' 0123 4567\n')).toBe('01234567');
});

it.each(['', '1234567', '123456789', '1234567a'])('refuses the code %j', (code) => {
  expect(codeRule.isValidSync(code)).toBe(false);
});
