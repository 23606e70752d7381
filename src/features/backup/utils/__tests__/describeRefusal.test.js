import { describeRefusal } from '../describeRefusal';

it.each([
  [{ storeName: 'mealEntries', recordIndex: 1199 }, 'Entry 1,200 in “Meals” can’t be read.'],
  [{ storeName: 'mealEntries' }, '“Meals” can’t be read.'],
  [{ storeName: 'profile', recordIndex: 0 }, 'Your profile can’t be read.'],
  [{ storeName: 'sleepEntries', recordIndex: 0 }, 'Part of it can’t be read.'],
])('describes corruption at %j', (location, expectedSentence) => {
  const { message } = describeRefusal({ reason: 'corrupt', ...location });

  expect(message).toBe(`${expectedSentence} Export it again, or choose another backup.`);
});
