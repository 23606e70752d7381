import { createTestServices } from '@test/createTestServices';

import { createDeviceServices } from '../createDeviceServices';

// The Android preset cannot load these libraries.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ AndroidImportance: {}, setNotificationHandler: jest.fn() }));

it('provides every service that the rendered tests replace with a fake', () => {
  const { fakeServer, signInAsNewUser, ...fakeServices } = createTestServices();

  expect(Object.keys(createDeviceServices()).sort()).toEqual(Object.keys(fakeServices).sort());
});
