import * as fc from 'fast-check';
import Papa from 'papaparse';
import * as v from 'valibot';

import { doseLogSchema } from '@/features/medication/schema';
import { mealEntrySchema } from '@/features/nutrition/schema';
import { weightEntrySchema } from '@/features/weight/schema';
import { moodCheckinSchema } from '@/features/wellbeing/schema';
import { setTimeZone } from '@test/timeZone';

import { buildMealsCsv, FIXTURE_NAMES, readFixture } from '../../__tests__/fixtures';
import { parseImportFile, parseImportFileAsync } from '../parseImportFile';

const OPTIONS = { weightUnit: 'kg', dateOrder: 'DMY' };
const SCHEMA_BY_STORE_NAME = {
  weightEntries: weightEntrySchema,
  mealEntries: mealEntrySchema,
  doseLogs: doseLogSchema,
  moodCheckins: moodCheckinSchema,
};

function listRecords(text) {
  const result = parseImportFile(text, OPTIONS);
  return Object.keys(SCHEMA_BY_STORE_NAME).flatMap((storeName) => result[storeName]);
}

const listIds = (text) => listRecords(text).map((record) => record.id);

describe.each(['shotsy-uk.csv', 'loseit-food.csv', 'withings.csv'])('%s', (fileName) => {
  const text = readFixture(fileName);
  const rows = Papa.parse(text.trim()).data;
  const [header, ...dataRows] = rows;

  it.each([
    ['semicolons', Papa.unparse(rows, { delimiter: ';' })],
    ['tabs', Papa.unparse(rows, { delimiter: '\t' })],
    ['CR line endings', text.replaceAll('\n', '\r')],
    ['mixed line endings', text.replace('\n', '\r\n')],
    ['a BOM', `\ufeff${Papa.unparse(rows, { quotes: true })}`],
    ['a title and blank rows', Papa.unparse([['My log, 2026'], [''], header, ['', ''], ...dataRows])],
    ['reversed columns', Papa.unparse(rows.map((cells) => cells.toReversed()))],
    ['reversed rows', Papa.unparse([header, ...dataRows.toReversed()])],
  ])('gives the same records with %s', (_change, changedText) => {
    expect(listRecords(changedText)).toEqual(listRecords(text));
  });

  it('gives the same ids in upper case', () => {
    expect(listIds(text.toUpperCase())).toEqual(listIds(text));
  });
});

describe('files', () => {
  it.each([
    ['a workbook', 'PK\u0003\u0004\u0014\u0000', 'not_text'],
    ['UTF-16', Buffer.from('\ufeffDate,Weight', 'utf16le').toString(), 'not_text'],
    ['blank lines', '\ufeff\r\n', 'empty'],
    ['a header alone', 'Date,Weight\n', 'no_rows'],
    ['JSON', '{"date":"2026-03-02","weight":92}', 'no_header'],
    ['a strength log', 'Date,Exercise,Weight (kg),Reps\n2026-03-02,Squat,60,8', 'no_header'],
    ['calories burned', 'Date,Steps,Calories\n2026-03-02,8000,2100', 'no_header'],
  ])('refuses %s', (_content, text, fileProblem) => {
    expect(parseImportFile(text).fileProblem).toBe(fileProblem);
  });

  it('does not read the weight of a portion as a body weight', () => {
    const text = 'Date,Food,Weight,Calories\n2026-03-02,Rice,150,195';

    expect(listRecords(text)).toMatchObject([{ name: 'Rice', kcal: 195 }]);
  });

  it('does not read a scale’s protein percentage as a meal', () => {
    const text = 'Date,Weight (kg),Bone Mass,Protein\n2026-03-02,92,2.8,15.2';

    expect(listRecords(text)).toMatchObject([{ kg: 92 }]);
  });

  it('reads a total row only on a day without single meals', () => {
    const text = 'Date,Meal,Calories\n2026-03-02,Lunch,500\n2026-03-02,Total,500\n2026-03-03,Total,1200';

    expect(parseImportFile(text)).toMatchObject({
      mealEntries: [
        { date: '2026-03-02', slot: 'lunch' },
        { date: '2026-03-03', name: 'Daily total' },
      ],
      omissions: { redundantTotalCount: 1 },
    });
  });

  it('does not mix two people’s weight columns', () => {
    const text = 'Date,Weight (kg),Weight (kg)\n2026-03-02,92,70\n2026-03-09,,69';

    expect(listRecords(text)).toMatchObject([{ kg: 92 }]);
  });

  it('does not reject the unfilled rows of a template', () => {
    const text = 'Week,Date,Weight (kg)\n1,2027-01-04,92\n2,2027-02-01,\n3,,';

    expect(parseImportFile(text, { now: new Date('2027-01-11T09:00') }).rejectedRows).toEqual([]);
  });

  it('reads a last row that ends in blank tab-separated cells', () => {
    const text = 'Date\tCalories\tProtein\n2026-03-02\t800\t40\n2026-03-03\t850\t45\n2026-03-04\t900\t\n';

    expect(listRecords(text)).toMatchObject([{ kcal: 800 }, { kcal: 850 }, { kcal: 900 }]);
  });

  it('reads a quoted cell that follows a space', () => {
    expect(listRecords('"Date", "Weight (kg)"\n"2026-03-02", "92.4"')).toMatchObject([{ kg: 92.4 }]);
  });

  it('recognises a name in full-width letters', () => {
    expect(listRecords('Date,Meal,Calories\n2026-03-02,Ｄｉｎｎｅｒ,500')).toMatchObject([
      { slot: 'dinner' },
    ]);
  });

  it('follows a second header that changes the unit', () => {
    const text = 'Date,Weight (kg)\n2026-03-02,92\nWeight (lb),Date\n200,2026-03-09';

    expect(listRecords(text)).toMatchObject([{ kg: 92 }, { kg: 90.718 }]);
  });

  it('shortens a name to the meal form’s limit, and counts it', () => {
    const result = parseImportFile(`Date,Food,Calories\n2026-03-02,${'a'.repeat(81)},195`);

    expect(result).toMatchObject({
      mealEntries: [{ name: `${'a'.repeat(79)}…` }],
      omissions: { truncatedTextCount: 1 },
    });
  });
});

describe('rejected rows', () => {
  it.each([
    ['an unquoted decimal comma', 'Date,Weight (kg),Notes\n2026-03-02,92,4,', 2, /more values than headings/],
    ['an unclosed quote', 'Date,kg,Notes\n2026-03-02,92,"a\n2026-03-03,91,b', 2, /from here to line 3/],
    ['a truncated end', 'Date,kcal,Fat\n2026-03-02,800,9\n2026-03-03,850,9\n2026-03-04,9', 4, /stops early/],
    ['the 201st meal of a day', `Date,kcal${'\n2026-03-02,5'.repeat(201)}`, 202, /already has 200 entries/],
  ])('names the line with %s', (_fault, text, lineNumber, reason) => {
    expect(parseImportFile(text).rejectedRows).toEqual([
      { lineNumber, reason: expect.stringMatching(reason) },
    ]);
  });

  it('keeps the dose beside a mistyped weight', () => {
    const result = parseImportFile('Date,Shot,Weight (kg)\n2026-03-02,Wegovy,924');

    expect(result).toMatchObject({
      doseLogs: [{ medicationName: 'Wegovy' }],
      rejectedRows: [
        {
          reason:
            'Weight “924 kg” must be between 30\u00A0kg and 350\u00A0kg. The rest of this line is fine.',
        },
      ],
    });
  });

  it('counts the line breaks in quoted cells across chunks', () => {
    const result = parseImportFile(`${buildMealsCsv({ rowCount: 6000 })}\nlater,Lunch,Soup,300,`);

    expect(result.mealEntries).toHaveLength(6000);
    expect(result.rejectedRows).toMatchObject([{ lineNumber: 12_002 }]);
  });
});

describe('ids', () => {
  it('are the same in another time zone', () => {
    const text = readFixture('shotsy-us.csv');
    const idsInNewYork = listIds(text);

    setTimeZone('Pacific/Auckland');

    expect(listIds(text)).toEqual(idsInNewYork);
  });

  it('number identical rows, in a format that later versions must keep', () => {
    const ids = listIds('Date,Food,Calories\n2026-03-02,Egg,70\n2026-03-02,Egg,70');

    expect(ids).toEqual(['import:2026-03-02:c360fb83:1', 'import:2026-03-02:c360fb83:2']);
  });
});

it('reports rising progress when parsing outlasts a time slice', async () => {
  let clockMs = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (clockMs += 100));
  const percentages = [];

  await parseImportFileAsync(buildMealsCsv({ rowCount: 200 }), {}, (progress) =>
    percentages.push(Math.round(progress * 100)),
  );
  clock.mockRestore();

  expect(percentages).toEqual([20, 20, 30, 40, 70]);
});

it('gives only valid records for any mutation of a fixture', () => {
  const insertion = fc.oneof(fc.constantFrom(...'",;|\n.-:09 '), fc.string({ unit: 'binary', maxLength: 3 }));
  const edits = fc.array(fc.record({ position: fc.nat(), removedLength: fc.nat(4), insertion }));

  fc.assert(
    fc.property(fc.constantFrom(...FIXTURE_NAMES), edits, (fileName, editList) => {
      const characters = [...readFixture(fileName)];
      editList.forEach((edit) =>
        characters.splice(edit.position % characters.length, edit.removedLength, edit.insertion),
      );

      const result = parseImportFile(characters.join(''), OPTIONS);

      for (const [storeName, schema] of Object.entries(SCHEMA_BY_STORE_NAME)) {
        expect(v.parse(v.array(schema), result[storeName])).toEqual(result[storeName]);
      }
    }),
    { seed: 8, numRuns: 1000 },
  );
});
