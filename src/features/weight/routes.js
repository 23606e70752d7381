import { WeightFormScreen } from './screens/WeightFormScreen';

export const weightRoutes = [{ name: 'WeightForm', component: WeightFormScreen, isModal: true }];
