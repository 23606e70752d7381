import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function renderIdleApp() {
  await renderApp();
  const [runIdleCallback] = requestIdleCallback.mock.lastCall;
  await act(runIdleCallback);
}

describe('the Progress preload', () => {
  it('renders the tab out of view', async () => {
    await renderIdleApp();

    expect(screen.getByLabelText('Clinician report', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('does not hide a weight that is saved later', async () => {
    await renderIdleApp();

    await pressButton('Add weight');
    await fillField('Weight', '82.4');
    await pressButton('Save weight');
    await pressTab('Progress');

    expect(screen.getByLabelText(/^Weight trend: 82\.4\skg$/)).toBeVisible();
  });
});
