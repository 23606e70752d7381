import { scheduleStore } from '@/features/medication/store';
import { mealStore } from '@/features/nutrition/store';
import { profileStore } from '@/features/profile/store';
import { buildMeal } from '@test/factories';

import { buildBackupContent } from '../../__tests__/support';
import { parseBackup } from '../backupFile';

const RECORD_SCHEMAS = Object.fromEntries(
  [profileStore, scheduleStore, mealStore].map(({ collection }) => [collection.name, collection.schema]),
);
const MEAL = buildMeal({ name: 'Crème brûlée, "small"\r\n' });
const CONTENT = buildBackupContent({ mealEntries: [MEAL] });
const TEXT = JSON.stringify(CONTENT);
const INDENTED_TEXT = JSON.stringify(CONTENT, null, '\t');

const parseText = (text) => parseBackup(text, RECORD_SCHEMAS);
const parseContent = (content) => parseText(JSON.stringify(content));

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('an accepted file', () => {
  it.each([
    ['as exported', TEXT],
    ['with a byte order mark', `\uFEFF${TEXT}`],
    ['indented', INDENTED_TEXT],
    ['with CRLF line endings', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
    ['with another key order', JSON.stringify(CONTENT, reverseKeys)],
  ])('gives the same backup %s', (_description, text) => {
    expect(parseText(text)).toEqual({
      backup: { exportedAt: '2027-01-04T18:30:00-05:00', stores: CONTENT.stores },
    });
  });

  it('may lack optional fields', () => {
    const meal = { id: 'meal', at: '2027-01-04T12:00:00-05:00', date: '2027-01-04', slot: 'lunch' };

    const { backup } = parseContent(buildBackupContent({ mealEntries: [meal] }));

    expect(backup.stores.mealEntries).toMatchObject([{ ...meal, name: null, kcal: null, proteinG: null }]);
  });

  it('may lack a store', () => {
    expect(parseContent(buildBackupContent()).backup.stores.mealEntries).toEqual([]);
  });

  it('may name an unknown store that is empty', () => {
    const { backup } = parseContent(buildBackupContent({ sleepEntries: [] }));

    expect(Object.keys(backup.stores)).toEqual(['profile', 'medicationSchedules', 'mealEntries']);
  });
});

describe('a refused file', () => {
  it('is truncated wherever it is cut', () => {
    const reasons = Array.from(
      { length: TEXT.length - 1 },
      (_, index) => parseText(TEXT.slice(0, index + 1)).refusal.reason,
    );

    expect(new Set(reasons)).toEqual(new Set(['truncated']));
  });

  it.each([
    ['empty', 'white space', ' \r\n'],
    ['truncated', 'an indented backup without its first line', INDENTED_TEXT.slice(1)],
    ['spreadsheet', 'CSV', 'Date,Weight\n2027-01-04,90'],
    ['spreadsheet', 'CSV with a title and semicolons', '\uFEFFMy weights\r\nDate;kg\r\n4.1.2027;90,5'],
    ['foreign', 'plain text', 'Shopping list'],
    ['foreign', 'a binary file', 'PK\u0003\u0004\0,a\n,b'],
    ['foreign', 'the JSON of another app', '{"version":1,"weights":[]}'],
    ['foreign', 'JSON null', 'null'],
  ])('is %s if it is %s', (reason, _description, text) => {
    expect(parseText(text)).toEqual({ refusal: { reason } });
  });

  it.each([
    ['newer', 'a higher schemaVersion', { format: 'evenpace-backup', schemaVersion: 99 }],
    ['newer', 'records in an unknown store', buildBackupContent({ sleepEntries: [{ id: 'sleep' }] })],
    ['corrupt', 'a schemaVersion that is text', { ...CONTENT, schemaVersion: '1' }],
    ['corrupt', 'no exportedAt', { ...CONTENT, exportedAt: undefined }],
    ['corrupt', 'no stores', { ...CONTENT, stores: null }],
  ])('is %s if it has %s', (reason, _description, content) => {
    expect(parseContent(content)).toEqual({ refusal: { reason } });
  });

  it.each([
    ['no profile', { profile: [] }, { storeName: 'profile' }],
    ['a store that is not a list', { mealEntries: null }, { storeName: 'mealEntries' }],
    ['a repeated id', { mealEntries: [MEAL, MEAL] }, { storeName: 'mealEntries' }],
    [
      'an invalid record',
      { mealEntries: [MEAL, buildMeal({ kcal: -1 })] },
      { storeName: 'mealEntries', recordIndex: 1 },
    ],
  ])('is corrupt, with a location, if it has %s', (_description, stores, location) => {
    expect(parseContent(buildBackupContent(stores))).toEqual({ refusal: { reason: 'corrupt', ...location } });
  });
});
