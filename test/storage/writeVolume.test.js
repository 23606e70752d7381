import { sumBy } from '@/shared/utils/arrays';
import { createDemoSnapshot } from '@dev/demoData/createDemoSnapshot';

import { fillField, pressButton, pressRadio } from '../interactions';
import { renderApp, restartApp } from '../renderApp';

/** The end of a 31-day month, when the current partitions are at their largest. */
const NOW = '2027-01-31T23:00';

/** Returns the services, with a spy in place of `keyValueStorage.setItem`. */
async function renderFiveYears(demoOptions) {
  const records = createDemoSnapshot({
    now: new Date(NOW),
    dayCount: 1826,
    isEveryDayFull: true,
    ...demoOptions,
  });
  const services = await renderApp({ now: NOW, records });
  jest.spyOn(services.keyValueStorage, 'setItem');
  return services;
}

function countWrittenBytes({ keyValueStorage }) {
  return sumBy(keyValueStorage.setItem.mock.calls, ([key, value]) => Buffer.byteLength(key + value));
}

async function saveMeal() {
  await pressButton('Add meal');
  await fillField('Calories', '500');
  await pressButton('Save meal');
}

async function saveWeight() {
  await pressButton('Add weight');
  await fillField('Weight', '80');
  await pressButton('Save weight');
}

async function saveMovement() {
  await pressButton(/^Movement/);
  await fillField('Minutes', '30');
  await pressButton('Save movement');
}

it.each([
  ['a meal', 40_000, saveMeal],
  ['a drink', 40_000, () => pressButton('Add 250 ml of water')],
  ['a walk', 40_000, saveMovement],
  ['a mood', 40_000, () => pressRadio('Rough')],
  ['a daily dose', 40_000, () => pressButton('Taken')],
  ['a weight', 8932, saveWeight],
])('saves %s in at most %i bytes with five years of data', async (_description, maxBytes, saveEntry) => {
  const services = await renderFiveYears({ routine: 'daily_pill' });

  await saveEntry();

  expect(countWrittenBytes(services)).toBeGreaterThan(0);
  expect(countWrittenBytes(services)).toBeLessThanOrEqual(maxBytes);
});

it('writes nothing at launch with five years of data', async () => {
  const services = await renderFiveYears();

  await restartApp(services);

  expect(countWrittenBytes(services)).toBe(0);
});
