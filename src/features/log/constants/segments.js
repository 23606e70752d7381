import { WaterDayLog } from '@/features/hydration/components/WaterDayLog';
import { waterStore } from '@/features/hydration/store';
import { DoseDayLog } from '@/features/medication/components/DoseDayLog';
import { doseLogStore } from '@/features/medication/store';
import { MovementDayLog } from '@/features/movement/components/MovementDayLog';
import { movementStore } from '@/features/movement/store';
import { MealDayLog } from '@/features/nutrition/components/MealDayLog';
import { mealStore } from '@/features/nutrition/store';
import { WeightDayLog } from '@/features/weight/components/WeightDayLog';
import { weightStore } from '@/features/weight/store';
import { CheckinDayLog } from '@/features/wellbeing/components/CheckinDayLog';
import { checkinStore } from '@/features/wellbeing/store';

export const LOG_SEGMENTS = [
  {
    value: 'meal',
    label: 'Meal',
    DayLog: MealDayLog,
    store: mealStore,
    addLabel: 'Add meal',
    formRoute: 'MealForm',
  },
  {
    value: 'water',
    label: 'Water',
    DayLog: WaterDayLog,
    store: waterStore,
    addLabel: 'Add water',
    formRoute: 'WaterForm',
  },
  {
    value: 'weight',
    label: 'Weight',
    DayLog: WeightDayLog,
    store: weightStore,
    addLabel: 'Add weight',
    formRoute: 'WeightForm',
  },
  {
    value: 'movement',
    label: 'Movement',
    shortLabel: 'Move',
    DayLog: MovementDayLog,
    store: movementStore,
    addLabel: 'Add movement',
    formRoute: 'MovementForm',
  },
  {
    value: 'mood',
    label: 'Mood',
    DayLog: CheckinDayLog,
    store: checkinStore,
    addLabel: 'Add check-in',
    formRoute: 'CheckinForm',
  },
  {
    value: 'dose',
    label: 'Dose',
    DayLog: DoseDayLog,
    store: doseLogStore,
    addLabel: 'Log dose',
    formRoute: 'DoseForm',
  },
];
