import BellIcon from 'lucide-react-native/icons/bell';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import DropletIcon from 'lucide-react-native/icons/droplet';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import FaceSlightlySmilingIcon from 'lucide-react-native/icons/face-slightly-smiling';
import FeatherIcon from 'lucide-react-native/icons/feather';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import PlusIcon from 'lucide-react-native/icons/plus';

/** The `CoachAction` values of server/openapi.yaml. An action is hidden while its `target` is withheld. */
export const REPLY_ACTIONS = [
  { value: 'log_meal', label: 'Log a meal', icon: PlusIcon, routeName: 'MealForm' },
  { value: 'add_water', label: 'Add water', icon: DropletIcon, routeName: 'WaterForm', target: 'waterMl' },
  { value: 'log_movement', label: 'Log movement', icon: FootprintsIcon, routeName: 'MovementForm' },
  { value: 'check_in', label: 'Check in', icon: FaceSlightlySmilingIcon, routeName: 'CheckinForm' },
  { value: 'start_workout', label: 'Choose a workout', icon: DumbbellIcon, routeName: 'Workouts' },
  { value: 'start_lighter_workout', label: 'Start a lighter workout', icon: FeatherIcon },
  { value: 'view_trend', label: 'See my trend', icon: ChartLineIcon, routeName: 'Progress', target: 'kcal' },
  { value: 'add_reminder', label: 'Add a reminder', icon: BellIcon, routeName: 'ReminderForm' },
];
