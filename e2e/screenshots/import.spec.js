const { readFileSync } = require('node:fs');

const { test } = require('../support/test');

const FIXTURE_DIRECTORY = 'src/features/import/__tests__/fixtures';
const MEALS_PER_DAY = 10;

const readFixture = (fileName) => readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8');

/** Every fifth meal is over the calorie limit. */
function buildLongCsv(rowCount) {
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const date = new Date(Date.UTC(2020, 0, 1 + index / MEALS_PER_DAY)).toISOString().slice(0, 10);
    return `${date},Lunch,Soup ${index},${index % 5 === 0 ? 9100 : 300}`;
  });
  return ['Date,Meal,Food Name,Calories', ...lines].join('\n');
}

async function chooseFile(app, { buttonName = 'Choose a CSV file', text }) {
  await app.chooseFile(buttonName, { name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test.beforeEach(async ({ app }) => {
  await app.open({ demo: {} });
  await app.pressButton('Settings');
  await app.pressButton('Import from another app');
});

test('a Shotsy export, twice', async ({ app }) => {
  await app.captureScreen('import-start');
  await chooseFile(app, { text: readFixture('shotsy-us.csv') });
  await app.captureScreen('import-preview');
  await app.pressButton('Import 6 entries');
  await app.captureScreen('import-done');
  await chooseFile(app, { buttonName: 'Import another file', text: readFixture('shotsy-us.csv') });
  await app.captureScreen('import-nothing-new');
});

test('unusable files, then an ambiguous one', async ({ app }) => {
  await chooseFile(app, { text: 'PK\u0003\u0004' });
  await app.captureScreen('import-refused');
  await chooseFile(app, { buttonName: 'Choose another file', text: 'Datum,Gewicht' });
  await app.captureScreen('import-no-header');
  await chooseFile(app, { buttonName: 'Choose another file', text: 'Date,Weight' });
  await app.captureScreen('import-no-rows');
  await chooseFile(app, { buttonName: 'Choose another file', text: readFixture('ambiguous.csv') });
  await app.pressRadio('Pounds');
  await app.captureScreen('import-questions');
});

test('a long file with rejected rows', async ({ app }) => {
  await chooseFile(app, { text: buildLongCsv(20_000) });
  await app.getText('16,000 new entries').waitFor();
  await app.captureScreen('import-rejected');
  await app.pressButton('Import 16,000 entries');
  await app.captureScreen('import-saving');
});

test('full storage', async ({ app }) => {
  app.allowedConsolePatterns.push(/Injected write failure/);
  await chooseFile(app, { text: readFixture('shotsy-us.csv') });
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('Injected write failure');
    };
  });
  await app.pressButton('Import 6 entries');
  await app.captureScreen('import-interrupted');
});
