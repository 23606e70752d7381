import { ExportScreen } from './screens/ExportScreen';
import { RestoreScreen } from './screens/RestoreScreen';

export const backupRoutes = [
  { name: 'Export', getComponent: () => ExportScreen },
  { name: 'Restore', getComponent: () => RestoreScreen },
];
