import { parseSignInToken } from '../parseSignInToken';

it.each([
  ['evenpace://auth/verify?token=aB3-_x', 'aB3-_x'],
  ['exp://192.0.2.1:8081/--/auth/verify?token=aB3-_x', 'aB3-_x'],
  ['evenpace://auth/verify?token=', null],
  ['evenpace://auth/verify?token=a%00b', null],
  ['evenpace://settings?token=aB3', null],
])('parses %s as %j', (url, expectedToken) => {
  expect(parseSignInToken(url)).toBe(expectedToken);
});
