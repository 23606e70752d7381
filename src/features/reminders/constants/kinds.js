import FaceSlightlySmilingIcon from 'lucide-react-native/icons/face-slightly-smiling';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import GlassWaterIcon from 'lucide-react-native/icons/glass-water';
import PillBottleIcon from 'lucide-react-native/icons/pill-bottle';
import UtensilsIcon from 'lucide-react-native/icons/utensils';

import { colors } from '@/shared/theme';
import { WEEKDAYS } from '@/shared/utils/dates';

/**
 * `label` is short enough for five tiles on a small phone, and `title` names a reminder in a list.
 * `notification` can be read on a locked phone, and can arrive for a dose that was taken but not
 * logged, so it names no medication and gives no instruction to take one.
 */
export const KIND_OPTIONS = [
  {
    value: 'medication',
    label: 'Dose',
    title: 'Medication',
    icon: PillBottleIcon,
    color: colors.medication,
    formRoute: 'DoseForm',
    preset: { times: [], weekdays: [] },
    notification: { title: 'Check your schedule', body: 'Open Evenpace to see what’s planned.' },
  },
  {
    value: 'water',
    label: 'Water',
    title: 'Water',
    icon: GlassWaterIcon,
    color: colors.water,
    formRoute: 'WaterForm',
    preset: { times: ['10:00', '13:00', '16:00'], weekdays: WEEKDAYS },
    notification: { title: 'Time for some water?', body: 'Small sips through the day add up.' },
  },
  {
    value: 'meal',
    label: 'Meal',
    title: 'Meals',
    icon: UtensilsIcon,
    color: colors.calories,
    formRoute: 'MealForm',
    preset: { times: ['12:30', '18:30'], weekdays: WEEKDAYS },
    notification: { title: 'Time for something to eat?', body: 'Even a small meal is worth logging.' },
  },
  {
    value: 'movement',
    label: 'Move',
    title: 'Movement',
    icon: FootprintsIcon,
    color: colors.movement,
    formRoute: 'MovementForm',
    preset: { times: ['17:30'], weekdays: [1, 3, 5] },
    notification: { title: 'Ready to move a little?', body: 'A few gentle minutes count.' },
  },
  {
    value: 'wellbeing',
    label: 'Mood',
    title: 'Check-in',
    icon: FaceSlightlySmilingIcon,
    color: colors.mood,
    formRoute: 'CheckinForm',
    preset: { times: ['20:00'], weekdays: WEEKDAYS },
    notification: { title: 'How are you feeling?', body: 'A check-in only takes a moment.' },
  },
];
