import { WaterFormScreen } from './screens/WaterFormScreen';

export const hydrationRoutes = [{ name: 'WaterForm', component: WaterFormScreen, isModal: true }];
