import * as v from 'valibot';

import { reminderSchema } from '../schema';
import { buildMedicationReminder, buildReminder } from './fixtures';

it.each([
  ['no time', buildReminder({ times: [] })],
  ['an impossible time', buildReminder({ times: ['24:00'] })],
  ['a repeated time', buildReminder({ times: ['08:00', '08:00'] })],
  ['no weekday', buildReminder({ weekdays: [] })],
  ['weekday 7', buildReminder({ weekdays: [7] })],
  ['an unknown kind', buildReminder({ kind: 'sleep' })],
  ['the medication kind under a second id', buildMedicationReminder({ id: 'second' })],
])('rejects a reminder with %s', (_description, reminder) => {
  expect(v.is(reminderSchema, reminder)).toBe(false);
});
