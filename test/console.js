import { format } from 'node:util';

let messages = [];
let allowedPatterns = [];

export function captureConsoleOutput() {
  messages = [];
  allowedPatterns = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => messages.push(format(...parts)));
  }
}

/** Lets the current test log errors that match `pattern`. Any other error or warning fails it. */
export function allowConsoleError(pattern) {
  allowedPatterns.push(pattern);
}

export function assertNoConsoleOutput() {
  expect(messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message)))).toEqual([]);
}
