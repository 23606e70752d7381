import ActivityIcon from 'lucide-react-native/icons/activity';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import PersonStandingIcon from 'lucide-react-native/icons/person-standing';

export const MOVEMENT_MINUTES_LIMITS = { min: 1, max: 600 };

export const MOVEMENT_TYPE_OPTIONS = [
  { value: 'walking', label: 'Walking', icon: FootprintsIcon },
  { value: 'strength', label: 'Strength', icon: DumbbellIcon },
  { value: 'stretching', label: 'Stretching', icon: PersonStandingIcon },
  { value: 'other', label: 'Other', icon: ActivityIcon },
];

export const INTENSITY_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'moderate', label: 'Moderate' },
  { value: 'hard', label: 'Hard' },
];
