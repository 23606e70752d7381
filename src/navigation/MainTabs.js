import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import SunIcon from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';

import { BackupEffects } from '@/features/backup/components/BackupEffects';
import { CoachScreen } from '@/features/coach/screens/CoachScreen';
import { LogScreen } from '@/features/log/screens/LogScreen';
import { ProgressScreen } from '@/features/progress/screens/ProgressScreen';
import { ReminderEffects } from '@/features/reminders/components/ReminderEffects';
import { TodayScreen } from '@/features/today/screens/TodayScreen';
import { WorkoutEffects } from '@/features/workouts/components/WorkoutEffects';
import { WorkoutsScreen } from '@/features/workouts/screens/WorkoutsScreen';
import { Deferred, Text, Touchable } from '@/shared/components';
import { colors, sizes } from '@/shared/theme';

import { useProgressPreload } from './useProgressPreload';

const TABS = [
  { name: 'Today', getComponent: () => TodayScreen, icon: SunIcon },
  { name: 'Log', getComponent: () => LogScreen, icon: NotebookPenIcon },
  { name: 'Workouts', getComponent: () => WorkoutsScreen, icon: DumbbellIcon },
  { name: 'Coach', getComponent: () => CoachScreen, icon: MessageCircleIcon },
  { name: 'Progress', getComponent: () => ProgressScreen, icon: ChartLineIcon },
];

const Tab = createBottomTabNavigator();

function TabBar({ state, navigation, insets }) {
  useProgressPreload(navigation);
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon: Icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.brand : colors.textFaint;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            label={name}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <Icon color={color} size={22} strokeWidth={isSelected ? 2.4 : 2} />
            <Text variant="small" color={color} maxFontSizeMultiplier={1.1} style={styles.label}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Stays mounted for as long as a profile exists, so it also hosts the features' background effects. */
export function MainTabs() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      >
        {TABS.map(({ name, getComponent }) => (
          <Tab.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tab.Navigator>
      <Deferred>
        <ReminderEffects />
        <WorkoutEffects />
        <BackupEffects />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { fontSize: 11 },
});
