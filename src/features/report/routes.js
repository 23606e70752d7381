import { ReportScreen } from './screens/ReportScreen';

export const reportRoutes = [{ name: 'Report', getComponent: () => ReportScreen }];
