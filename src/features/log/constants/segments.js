import { WaterDayLog } from '@/features/hydration/components/WaterDayLog';
import { DoseDayLog } from '@/features/medication/components/DoseDayLog';
import { MovementDayLog } from '@/features/movement/components/MovementDayLog';
import { MealDayLog } from '@/features/nutrition/components/MealDayLog';
import { WeightDayLog } from '@/features/weight/components/WeightDayLog';
import { CheckinDayLog } from '@/features/wellbeing/components/CheckinDayLog';

export const LOG_SEGMENTS = [
  { value: 'meal', label: 'Meal', DayLog: MealDayLog, addLabel: 'Add meal', formRoute: 'MealForm' },
  { value: 'water', label: 'Water', DayLog: WaterDayLog, addLabel: 'Add water', formRoute: 'WaterForm' },
  { value: 'weight', label: 'Weight', DayLog: WeightDayLog, addLabel: 'Add weight', formRoute: 'WeightForm' },
  {
    value: 'movement',
    label: 'Movement',
    DayLog: MovementDayLog,
    addLabel: 'Add movement',
    formRoute: 'MovementForm',
  },
  { value: 'mood', label: 'Mood', DayLog: CheckinDayLog, addLabel: 'Add check-in', formRoute: 'CheckinForm' },
  { value: 'dose', label: 'Dose', DayLog: DoseDayLog, addLabel: 'Log dose', formRoute: 'DoseForm' },
];
