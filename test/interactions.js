import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

async function pressElement(element, pressCount = 1) {
  await act(async () => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(element);
  });
  await advanceTime();
}

export const pressButton = (name) => pressElement(screen.getByRole('button', { name }));
export const pressRadio = (name) => pressElement(screen.getByRole('radio', { name }));
export const pressCheckbox = (name) => pressElement(screen.getByRole('checkbox', { name }));
export const pressSwitch = (name) => pressElement(screen.getByRole('switch', { name }));
export const pressTab = (name) => pressElement(screen.getByRole('tab', { name }));

/** Presses twice before the app has rendered the first press. */
export const doublePressButton = (name) => pressElement(screen.getByRole('button', { name }), 2);

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the date or time chip named `label`, and picks `value` (`YYYY-MM-DD` or `HH:mm`). */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}, `));
  await fillField('Picker value', value);
  await pressButton('Done');
}

export async function openLogSegment(segmentLabel) {
  await pressTab('Log');
  await pressRadio(segmentLabel);
}
