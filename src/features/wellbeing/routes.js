import { CheckinFormScreen } from './screens/CheckinFormScreen';

export const wellbeingRoutes = [
  { name: 'CheckinForm', getComponent: () => CheckinFormScreen, isModal: true },
];
