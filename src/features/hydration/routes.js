import { WaterFormScreen } from './screens/WaterFormScreen';

export const hydrationRoutes = [{ name: 'WaterForm', getComponent: () => WaterFormScreen, isModal: true }];
