import { ImportScreen } from './screens/ImportScreen';

export const importRoutes = [{ name: 'Import', getComponent: () => ImportScreen }];
