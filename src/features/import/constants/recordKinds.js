import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import SyringeIcon from 'lucide-react-native/icons/syringe';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import WeightIcon from 'lucide-react-native/icons/weight';

import { colors } from '@/shared/theme';

export const RECORD_KINDS = [
  {
    storeName: 'weightEntries',
    title: 'Weights',
    sources: 'Withings, Renpho, openScale, the apps below or your own spreadsheet',
    icon: WeightIcon,
    color: colors.weight,
  },
  {
    storeName: 'mealEntries',
    title: 'Meals',
    sources: 'MyFitnessPal, Cronometer, Lose It or Shotsy',
    icon: UtensilsIcon,
    color: colors.calories,
  },
  {
    storeName: 'doseLogs',
    title: 'Doses',
    sources: 'Shotsy, with sites and notes',
    icon: SyringeIcon,
    color: colors.medication,
  },
  {
    storeName: 'moodCheckins',
    title: 'Check-ins',
    sources: 'Shotsy side effects and day notes',
    icon: ClipboardListIcon,
    color: colors.mood,
  },
];
