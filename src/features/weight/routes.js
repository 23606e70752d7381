import { WeightFormScreen } from './screens/WeightFormScreen';

export const weightRoutes = [{ name: 'WeightForm', getComponent: () => WeightFormScreen, isModal: true }];
