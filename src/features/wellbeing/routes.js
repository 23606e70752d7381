import { CheckinFormScreen } from './screens/CheckinFormScreen';

export const wellbeingRoutes = [{ name: 'CheckinForm', component: CheckinFormScreen, isModal: true }];
