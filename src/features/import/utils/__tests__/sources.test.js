import { readFixture } from '../../__tests__/fixtures';
import { parseImportFile } from '../parseImportFile';

const NO_RECORDS = {
  weightEntries: [],
  mealEntries: [],
  doseLogs: [],
  moodCheckins: [],
  rejectedRows: [],
  missingOptions: [],
};

function expectFixtureResult({ fileName, options, ...expected }) {
  expect(parseImportFile(readFixture(fileName), options)).toMatchObject({ ...NO_RECORDS, ...expected });
}

describe('Shotsy', () => {
  it('reads doses, weights, a daily total and side effects', () => {
    expectFixtureResult({
      fileName: 'shotsy-us.csv',
      weightEntries: [
        { id: '2026-03-02', kg: 99.79 },
        { id: '2026-03-30', kg: 98.883 },
      ],
      mealEntries: [{ date: '2026-03-03', name: 'Daily total', kcal: 1250, proteinG: 82, fatG: null }],
      doseLogs: [
        {
          medicationName: 'Zepbound',
          doseStrength: '2.5 mg',
          site: 'Stomach - Upper Mid',
          note: 'first, easy',
        },
        {
          scheduleId: null,
          takenAt: '2026-03-30T19:45:00-04:00',
          doseStrength: '5.0 mg',
          site: 'left_thigh',
        },
      ],
      moodCheckins: [{ symptoms: [{ name: 'nausea', severity: 'moderate' }], note: 'Slow morning' }],
    });
  });

  it('reads a UK file with two doses in a row and a custom side effect', () => {
    const symptoms = [
      { name: 'diarrhoea', severity: 'mild' },
      { name: 'Food Noise', severity: 'severe' },
      { name: 'tiredness', severity: 'moderate' },
    ];

    expectFixtureResult({
      fileName: 'shotsy-uk.csv',
      weightEntries: [{ kg: 88.4 }],
      doseLogs: [
        { medicationName: 'Mounjaro', doseStrength: '10.0 mg', site: null, note: 'new pen' },
        { medicationName: 'Vitamin B12', doseStrength: '1 ml', site: 'stomach_lower_right', note: null },
      ],
      moodCheckins: [{ symptoms }],
    });
  });

  it('reads only the doses marked as taken, and never the level', () => {
    expectFixtureResult({
      fileName: 'shotsy-taken.csv',
      doseLogs: [
        { takenAt: '2026-04-06T08:00:00-04:00', doseStrength: '0.25mg', site: 'left_arm' },
        { takenAt: '2026-04-20T20:15:00-04:00', doseStrength: '0.5mg', site: 'right_arm' },
      ],
    });
  });
});

describe('food trackers', () => {
  it('reads MyFitnessPal meals, with a custom meal as a snack', () => {
    expectFixtureResult({
      fileName: 'myfitnesspal-meals.csv',
      mealEntries: [
        { slot: 'breakfast', name: null, kcal: 313, proteinG: 26, carbsG: 30.2, fatG: 9.5 },
        { slot: 'snack', name: 'After gym', kcal: 160 },
      ],
      rejectedRows: [{ lineNumber: 4, reason: 'Calories “9100.0” must be between 0 and 5,000 kcal.' }],
    });
  });

  it('reads MyFitnessPal weights in the unit that the user gives', () => {
    expectFixtureResult({
      fileName: 'myfitnesspal-weights.csv',
      options: { weightUnit: 'lb' },
      weightEntries: [{ kg: 91.354 }, { kg: 90.628 }],
    });
  });

  it('reads Cronometer servings, with blank nutrients as null', () => {
    expectFixtureResult({
      fileName: 'cronometer-servings.csv',
      mealEntries: [
        { at: '2026-04-06T07:40:00-04:00', name: 'Yogurt, Greek, Plain', kcal: 100, carbsG: 6.1 },
        { slot: 'lunch', name: 'Lentil soup', proteinG: 14, carbsG: null, fatG: null },
      ],
    });
  });

  it('reads only the weights among Cronometer biometrics, each in its own unit', () => {
    expectFixtureResult({
      fileName: 'cronometer-biometrics.csv',
      weightEntries: [{ kg: 91.2 }, { kg: 90.718 }],
    });
  });

  it('reads Lose It food without deleted rows and exercise', () => {
    expectFixtureResult({
      fileName: 'loseit-food.csv',
      mealEntries: [
        { date: '2026-04-06', slot: 'dinner', name: 'Veggie pizza', kcal: 1040, carbsG: null },
        { date: '2026-04-13', slot: 'snack', name: 'Apple', kcal: 95 },
      ],
    });
  });

  it('reads Lose It weights without deleted rows', () => {
    expectFixtureResult({
      fileName: 'loseit-weights.csv',
      options: { weightUnit: 'lb' },
      weightEntries: [{ date: '2026-04-06', kg: 91.354 }],
    });
  });
});

describe('scales and spreadsheets', () => {
  it('keeps the earliest Withings weigh-in of a day', () => {
    expectFixtureResult({
      fileName: 'withings.csv',
      weightEntries: [{ at: '2026-04-06T06:58:30-04:00', kg: 90.45 }, { kg: 90.15 }],
      omissions: { laterWeightCount: 1 },
    });
  });

  it('reads Renpho dates with month names', () => {
    expectFixtureResult({
      fileName: 'renpho-us.csv',
      weightEntries: [{ at: '2026-04-06T21:34:26-04:00', kg: 91.354 }],
    });
  });

  it('does not read Renpho’s optimal weight in place of a missing weight', () => {
    expectFixtureResult({
      fileName: 'renpho-uk.csv',
      weightEntries: [
        { date: '2026-04-02', kg: 91.35 },
        { date: '2026-04-16', kg: 90.2 },
      ],
      omissions: { emptyRowCount: 1 },
    });
  });

  it.each(['openscale.csv', 'openscale-split-time.csv'])('reads a weight and no meal from %s', (fileName) => {
    expectFixtureResult({ fileName, options: { weightUnit: 'kg' }, weightEntries: [{ kg: 91.3 }] });
  });

  it('reads a spreadsheet with a title, semicolons and decimal commas', () => {
    expectFixtureResult({
      fileName: 'spreadsheet-semicolon.csv',
      weightEntries: [
        { date: '2026-03-06', kg: 92.4 },
        { date: '2026-03-13', kg: 91.8 },
        { date: '2026-03-20', kg: 91.1 },
      ],
    });
  });

  it('reads nothing while the unit and the date order are ambiguous', () => {
    expectFixtureResult({ fileName: 'ambiguous.csv', missingOptions: ['weightUnit', 'dateOrder'] });
  });
});
