import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import GlassWaterIcon from 'lucide-react-native/icons/glass-water';

import { colors } from '@/shared/theme';

export const STARTER_PROMPTS = [
  { text: 'Progress feels slow', icon: ChartLineIcon, color: colors.weight },
  { text: 'Build a short workout', icon: DumbbellIcon, color: colors.movement },
  { text: 'Protein and water ideas', icon: GlassWaterIcon, color: colors.water },
  { text: 'I missed a day', icon: CalendarClockIcon, color: colors.medication },
];

/** The server starts the guided weekly review on the first prompt's text. */
export const PRO_PROMPTS = [
  { text: 'Review my week', icon: CalendarCheckIcon, color: colors.pro },
  ...STARTER_PROMPTS,
];
