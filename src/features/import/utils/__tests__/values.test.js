import Papa from 'papaparse';

import { parseImportFile } from '../parseImportFile';

const NOW = new Date('2027-01-11T09:00:00-05:00');

function parseDates(cells, options) {
  return parseImportFile(
    Papa.unparse([['Date', 'Weight (kg)'], ...cells.map((cell) => [cell, 90])]),
    options,
  );
}

/** Puts each of `cells` under `label`, on consecutive days. */
function parseColumn(label, cells, options) {
  const rows = cells.map((cell, index) => [`2026-03-0${index + 1}`, cell]);
  return parseImportFile(Papa.unparse([['Date', label], ...rows]), options);
}

const listReasons = (result) => result.rejectedRows.map((row) => row.reason);

describe('dates', () => {
  it.each([
    ...['2026-03-25', '2026/3/25', '20260325', '25/03/2026', '3/25/26', '25.3.2026', '25-Mar-26'],
    ...['25th of March 2026', 'Wed, Mar 25, 2026', 'MARCH 25TH 2026', '2026. 03. 25.'],
  ])('reads %s', (cell) => {
    expect(parseDates([cell]).weightEntries).toMatchObject([{ date: '2026-03-25' }]);
  });

  it.each([
    ['2026-03-25 12:05 AM', '2026-03-25T00:05:00-04:00'],
    ['Mar 25, 2026 at 12:05\u202fp.m.', '2026-03-25T12:05:00-04:00'],
    ['25 August 2026 7pm', '2026-08-25T19:00:00-04:00'],
    ['2026-03-25T01:30:00.000Z', '2026-03-25T01:30:00+00:00'],
    ['2026-03-25 23:30:00 +0530', '2026-03-25T23:30:00+05:30'],
    ['2026-03-08 02:30', '2026-03-08T03:30:00-04:00'],
  ])('reads %s as %s', (cell, at) => {
    expect(parseDates([cell]).weightEntries).toMatchObject([{ at }]);
  });

  it.each(['2026-02-30', '31/04/2026', '25 March', '46083', '26-03-06', 'Total'])('rejects %s', (cell) => {
    expect(listReasons(parseDates([cell]))).toEqual([
      `“${cell}” isn’t a date we can read. Write it like 2026-03-25.`,
    ]);
  });

  it.each([
    ['', 'The date is missing.'],
    ['1970-01-01', '“1970-01-01” is before 1980.'],
    ['2026-03-25 25:00', '“25:00” isn’t a time we can read. Write it like 19:45.'],
    ['2027-01-12', 'Jan 12, 2027 is in the future.'],
    ['2027-01-11 09:01', '“09:01” is in the future.'],
  ])('rejects "%s" with the reason: %s', (cell, reason) => {
    expect(listReasons(parseDates([cell], { now: NOW }))).toEqual([reason]);
  });

  it('does not put an entry of today without a time in the future', () => {
    expect(parseDates(['2027-01-11'], { now: NOW }).weightEntries[0].at).toBe('2027-01-11T09:00:00-05:00');
  });

  it('prefers the order that the file proves to dateOrder', () => {
    const { weightEntries } = parseDates(['03/04/2026', '25/04/2026'], { dateOrder: 'MDY' });

    expect(weightEntries[0].date).toBe('2026-04-03');
  });

  it('asks for the order when the file proves both', () => {
    expect(parseDates(['25/03/2026', '03/26/2026', '03/04/2026']).missingOptions).toEqual(['dateOrder']);
  });

  it('does not ask for an order that changes no date', () => {
    expect(parseDates(['03/03/2026']).missingOptions).toEqual([]);
  });
});

describe('weights', () => {
  it.each([
    ['weight_kg', '92,4', 92.4],
    ['Weight in pounds', '200', 90.718],
    ['Weight (kg)', '92.400', 92.4],
    ['Weight (kg)', '200 lbs', 90.718],
    ['Weight', '14st4lb', 90.718],
    ['Weight', '14 stone 4', 90.718],
    ['Weight (st)', '14', 88.904],
  ])('reads %s %s as %d kg', (label, cell, kg) => {
    expect(parseColumn(label, [cell]).weightEntries).toMatchObject([{ kg }]);
  });

  it.each([
    ['Weight (lb)', '2200', /^Weight “2200 lb” must be between 66.\d\u00A0lb and 771.6\u00A0lb.$/],
    ['Weight (st)', '14.3', /^Weight “14.3 st” can be read in two ways/],
    ['Weight', '14 st 15 lb', /isn’t an amount/],
    ['Weight (kg)', 'about 92', /isn’t an amount/],
    ['Weight (kg)', '-92', /must be between 30\u00A0kg and 350\u00A0kg/],
  ])('rejects %s %s', (label, cell, reason) => {
    expect(listReasons(parseColumn(label, [cell]))).toEqual([expect.stringMatching(reason)]);
  });

  it('adds stones and pounds that have a column each', () => {
    expect(parseImportFile('Date,Stone,Lbs\n2026-03-02,14,4').weightEntries).toMatchObject([{ kg: 90.718 }]);
  });

  it('asks for the unit when only some cells state one', () => {
    expect(parseColumn('Weight', ['92 kg', '201']).missingOptions).toEqual(['weightUnit']);
  });

  it('prefers the unit in the header to weightUnit', () => {
    expect(parseColumn('Weight (kg)', ['92'], { weightUnit: 'lb' }).weightEntries[0].kg).toBe(92);
  });
});

describe('calories', () => {
  it.each([
    [['1,250', '980'], 1250],
    [['1,250', '98.5'], 1250],
    [['1.250', '98,5'], 1250],
    [['1.250,4'], 1250],
    [['1,250.6'], 1251],
    [['1\u00a0250 kcal'], 1250],
    [['312.600'], 313],
  ])('reads the first of %j as %d kcal', (cells, kcal) => {
    expect(parseColumn('Calories', cells).mealEntries[0].kcal).toBe(kcal);
  });

  it.each([
    [['1,250', '98,5'], 'Calories “1,250” could mean 1250 or 1.25. Write it as one of those.'],
    [['9,100'], 'Calories “9,100” must be between 0 and 5,000 kcal.'],
    [['2100 kJ'], 'Calories “2100 kJ” isn’t a number we can read.'],
  ])('rejects the first of %j', (cells, reason) => {
    expect(listReasons(parseColumn('Calories', cells))).toEqual([reason]);
  });

  it('rejects 1.250 in a file that gives every number three decimals', () => {
    const result = parseImportFile('Date,Calories,Protein\n2026-03-02,1.250,12.500');

    expect(listReasons(result)).toEqual([expect.stringMatching(/could mean 1250 or 1.25/)]);
  });
});

describe('doses and side effects', () => {
  it('reads yes as a dose without a name, and no as none', () => {
    expect(parseColumn('Jab', ['No', 'Yes']).doseLogs).toMatchObject([
      { dueDate: '2026-03-02', medicationName: null },
    ]);
  });

  it.each([
    ['Date,Shot\n2026-03-02,Wegovy (missed)', 'It isn’t clear whether “Wegovy (missed)” was taken.'],
    ['Date,Shot,Taken\n2026-03-02,Wegovy,', 'It isn’t clear whether “Wegovy” was taken.'],
    ['Date,Shot,Time\n2026-03-02,A|B|C,08:00|09:00', '“08:00|09:00” doesn’t match the 3 doses on this line.'],
    ['Date,Shot,Nausea\n2026-03-02,,11', 'Nausea “11” must be a whole number from 0 to 10.'],
  ])('rejects %j', (text, reason) => {
    expect(listReasons(parseImportFile(text))).toEqual([reason]);
  });
});
