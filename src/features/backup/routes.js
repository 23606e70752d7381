import { ExportScreen } from './screens/ExportScreen';
import { RestoreScreen } from './screens/RestoreScreen';

export const backupRoutes = [
  { name: 'Export', component: ExportScreen },
  { name: 'Restore', component: RestoreScreen },
];
