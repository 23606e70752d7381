import AppleIcon from 'lucide-react-native/icons/apple';
import MoonIcon from 'lucide-react-native/icons/moon';
import SunIcon from 'lucide-react-native/icons/sun';
import SunriseIcon from 'lucide-react-native/icons/sunrise';

export const MEAL_KCAL_LIMITS = { min: 0, max: 5000 };
export const MACRO_GRAMS_LIMITS = { min: 0, max: 500 };
export const MEAL_NAME_MAX_LENGTH = 80;

export const MEAL_SLOT_OPTIONS = [
  { value: 'breakfast', label: 'Breakfast', icon: SunriseIcon },
  { value: 'lunch', label: 'Lunch', icon: SunIcon },
  { value: 'dinner', label: 'Dinner', icon: MoonIcon },
  { value: 'snack', label: 'Snack', icon: AppleIcon },
];
