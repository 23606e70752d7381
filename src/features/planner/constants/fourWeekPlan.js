import DropletIcon from 'lucide-react-native/icons/droplet';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import EggIcon from 'lucide-react-native/icons/egg';
import SproutIcon from 'lucide-react-native/icons/sprout';

import { colors } from '@/shared/theme';

export const PLAN_WEEK_COUNT = 4;

/** A new plan uses them in this order, one for each week. */
export const FOCUS_OPTIONS = [
  {
    value: 'routine',
    label: 'Routine',
    title: 'Find your routine',
    description: 'Try a regular time for meals, water and workouts.',
    icon: SproutIcon,
    color: colors.brand,
  },
  {
    value: 'protein',
    label: 'Protein',
    title: 'Protein first',
    description: 'Start each meal with the protein on your plate.',
    icon: EggIcon,
    color: colors.protein,
  },
  {
    value: 'water',
    label: 'Water',
    title: 'Sip through the day',
    description: 'Keep a drink in reach, and top it up at each meal.',
    icon: DropletIcon,
    color: colors.water,
  },
  {
    value: 'strength',
    label: 'Strength',
    title: 'A little stronger',
    description: 'Add a rep to any exercise that now feels easy.',
    icon: DumbbellIcon,
    color: colors.movement,
  },
];
