import BellIcon from 'lucide-react-native/icons/bell';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import GlassWaterIcon from 'lucide-react-native/icons/glass-water';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import SyringeIcon from 'lucide-react-native/icons/syringe';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import WeightIcon from 'lucide-react-native/icons/weight';

/** The stores that have a row of their own in a list of record counts. The others share one. */
export const COUNTED_STORES = [
  { storeName: 'doseLogs', label: 'Doses', icon: SyringeIcon },
  { storeName: 'weightEntries', label: 'Weigh-ins', icon: WeightIcon },
  { storeName: 'mealEntries', label: 'Meals', icon: UtensilsIcon },
  { storeName: 'waterEntries', label: 'Drinks', icon: GlassWaterIcon },
  { storeName: 'movementEntries', label: 'Movement', icon: FootprintsIcon },
  { storeName: 'moodCheckins', label: 'Check-ins', icon: ClipboardListIcon },
  { storeName: 'workoutSessions', label: 'Workouts', icon: DumbbellIcon },
  { storeName: 'reminders', label: 'Reminders', icon: BellIcon },
  { storeName: 'coachMessages', label: 'Coach messages', icon: MessageCircleIcon },
];
