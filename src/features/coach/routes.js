import { SummaryScreen } from './screens/SummaryScreen';

export const coachRoutes = [{ name: 'CoachSummary', component: SummaryScreen, isModal: true }];
