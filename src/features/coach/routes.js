import { SummaryScreen } from './screens/SummaryScreen';

export const coachRoutes = [{ name: 'CoachSummary', getComponent: () => SummaryScreen, isModal: true }];
