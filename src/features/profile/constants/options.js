import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import SproutIcon from 'lucide-react-native/icons/sprout';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';

export const GOAL_OPTIONS = [
  {
    value: 'weight_loss',
    label: 'Lose weight',
    description: 'Gradually, while keeping muscle',
    icon: TrendingDownIcon,
  },
  { value: 'strength', label: 'Build strength', description: 'Feel stronger day to day', icon: DumbbellIcon },
  {
    value: 'habits',
    label: 'Build habits',
    description: 'Steady meals, water and movement',
    icon: SproutIcon,
  },
];

export const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'unspecified', label: 'Prefer not to say' },
];

export const UNIT_SYSTEM_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export const DEFAULT_UNITS = {
  metric: { heightUnit: 'cm', weightUnit: 'kg', waterUnit: 'ml' },
  imperial: { heightUnit: 'ft', weightUnit: 'lb', waterUnit: 'fl_oz' },
};

export const WEIGHT_UNIT_OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
  { value: 'st', label: 'Stone' },
];

export const WATER_UNIT_OPTIONS = [
  { value: 'ml', label: 'Millilitres' },
  { value: 'fl_oz', label: 'US fluid ounces' },
];

export const HEALTH_FLAG_OPTIONS = [
  { value: 'pregnancy', label: 'Pregnant' },
  { value: 'breastfeeding', label: 'Breastfeeding' },
  { value: 'eating_disorder', label: 'Eating disorder, now or in the past' },
  { value: 'kidney_disease', label: 'Kidney disease' },
  { value: 'fluid_limit', label: 'A limit on fluids' },
];

export const EXPERIENCE_OPTIONS = [
  { value: 'new', label: 'New to it' },
  { value: 'some', label: 'Some experience' },
];

export const EQUIPMENT_OPTIONS = [
  { value: 'chair', label: 'Chair' },
  { value: 'band', label: 'Band' },
  { value: 'dumbbells', label: 'Dumbbells' },
  { value: 'gym', label: 'Gym' },
];

export const LIMITATION_OPTIONS = [
  { value: 'knee', label: 'Knees' },
  { value: 'back', label: 'Back' },
  { value: 'shoulder', label: 'Shoulders' },
  { value: 'wrist', label: 'Wrists' },
  { value: 'hip', label: 'Hips' },
  { value: 'balance', label: 'Balance' },
  { value: 'floor_transfer', label: 'Getting down to the floor' },
];
