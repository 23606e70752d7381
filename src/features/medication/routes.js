import { DoseFormScreen } from './screens/DoseFormScreen';
import { DoseHistoryScreen } from './screens/DoseHistoryScreen';
import { MedicationScreen } from './screens/MedicationScreen';
import { ScheduleFormScreen } from './screens/ScheduleFormScreen';

export const medicationRoutes = [
  { name: 'Medication', getComponent: () => MedicationScreen },
  { name: 'DoseHistory', getComponent: () => DoseHistoryScreen },
  { name: 'ScheduleForm', getComponent: () => ScheduleFormScreen, isModal: true },
  { name: 'DoseForm', getComponent: () => DoseFormScreen, isModal: true },
];
