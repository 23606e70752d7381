import { DoseFormScreen } from './screens/DoseFormScreen';
import { DoseHistoryScreen } from './screens/DoseHistoryScreen';
import { MedicationScreen } from './screens/MedicationScreen';
import { ScheduleFormScreen } from './screens/ScheduleFormScreen';

export const medicationRoutes = [
  { name: 'Medication', component: MedicationScreen },
  { name: 'DoseHistory', component: DoseHistoryScreen },
  { name: 'ScheduleForm', component: ScheduleFormScreen, isModal: true },
  { name: 'DoseForm', component: DoseFormScreen, isModal: true },
];
