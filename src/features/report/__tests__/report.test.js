import { act, screen } from '@testing-library/react-native';

import { useStorageState } from '@/storage';
import { allowConsoleError } from '@test/console';
import { buildDoseLog } from '@test/factories';
import { doublePressButton, pickValue, pressButton, pressRadio, pressTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openReport(options) {
  const services = await renderApp(options);
  await pressTab('Progress');
  await pressButton('Clinician report');
  return services;
}

it('shares one PDF of the last 12 weeks on a double tap', async () => {
  const { files } = await openReport();

  await doublePressButton('Share PDF');

  expect(files.temporaryFiles).toMatchObject([{ fileName: 'evenpace-report-2026-10-20-to-2027-01-11.pdf' }]);
});

it('includes a dose from years before setup in All', async () => {
  const doseLogs = [buildDoseLog({ dueDate: '2024-03-04', scheduleId: null, medicationName: 'Saxenda' })];
  const { files } = await openReport({ records: { doseLogs } });

  await pressRadio('All');
  await pressButton('Share PDF');

  expect(files.temporaryFiles[0].html).toContain('<td>Saxenda</td>');
});

it('moves the start date when the end date is set before it', async () => {
  await openReport({ profile: { createdAt: '2026-08-01T09:00:00-04:00' } });

  await pickValue('To', '2026-09-01');

  expect(screen.getByRole('button', { name: 'From, Sep 1, 2026' })).toBeOnTheScreen();
});

it('offers no PDF until the history is loaded', async () => {
  await openReport();

  act(() => useStorageState.setState({ isHistoryLoaded: false }));

  expect(screen.getByText('Loading your history…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).not.toBeOnTheScreen();
});

it('says so when sharing fails', async () => {
  allowConsoleError(/Disk full/);
  const { files } = await openReport();
  jest.spyOn(files, 'sharePdf').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Share PDF');

  expect(screen.getByText(/^The report couldn’t be shared/)).toBeOnTheScreen();
});
