import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import PillIcon from 'lucide-react-native/icons/pill';
import SyringeIcon from 'lucide-react-native/icons/syringe';

export const MEDICATION_NAME_MAX_LENGTH = 60;
export const DOSE_STRENGTH_MAX_LENGTH = 30;
export const DOSE_NOTE_MAX_LENGTH = 500;
export const FOOD_DELAY_MINUTES_LIMITS = { min: 1, max: 240 };

export const ROUTINE_OPTIONS = [
  {
    value: 'weekly_injection',
    label: 'Weekly injection',
    description: 'Same day each week',
    icon: SyringeIcon,
    frequency: 'weekly',
    form: 'injection',
  },
  {
    value: 'daily_pill',
    label: 'Daily pill',
    description: 'Once a day',
    icon: PillIcon,
    frequency: 'daily',
    form: 'pill',
  },
  {
    value: 'daily_injection',
    label: 'Daily injection',
    description: 'Once a day',
    icon: CalendarDaysIcon,
    frequency: 'daily',
    form: 'injection',
  },
];

export const ICON_BY_FORM = { injection: SyringeIcon, pill: PillIcon };
