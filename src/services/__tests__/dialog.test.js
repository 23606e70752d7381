import { Alert } from 'react-native';

import { dialog } from '../dialog';

const CONFIRMATION = { title: 'Discard?', message: 'It is not saved.', confirmLabel: 'Discard' };

it.each([
  ['Discard', true],
  ['Cancel', false],
])('resolves the %s button to %s', async (buttonText, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((button) => button.text === buttonText).onPress(),
    );

  await expect(dialog.confirm(CONFIRMATION)).resolves.toBe(expected);
});

it('resolves to false when Android dismisses the dialog', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  await expect(dialog.confirm(CONFIRMATION)).resolves.toBe(false);
});
