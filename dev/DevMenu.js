import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Text, Touchable } from '@/shared/components';
import { colors, getTint, space } from '@/shared/theme';
import { runWithRetry } from '@/shared/utils/writes';
import { deleteAllRecords } from '@/storage';

import { loadDemoData } from './demoData/loadDemoData';

const ACTIONS = [
  { label: '12 weeks: weekly injection, kg', run: () => loadDemoData() },
  { label: '12 weeks: daily pill, lb', run: () => loadDemoData({ routine: 'daily_pill', unit: 'imperial' }) },
  { label: '5 years', run: () => loadDemoData({ dayCount: 1826, isEveryDayFull: true }) },
  { label: 'No data', run: deleteAllRecords },
];

/** A handle at the left edge of the screen that opens the demo data menu. */
export function DevMenu() {
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action) {
    setIsOpen(false);
    runWithRetry(action.run);
  }

  if (!isOpen)
    return <Touchable label="Developer menu" onPress={() => setIsOpen(true)} style={styles.handle} />;
  return (
    <Card style={styles.menu}>
      <Text variant="heading">Demo data</Text>
      <Text variant="caption">Each choice replaces everything that is logged.</Text>
      {ACTIONS.map((action) => (
        <Button
          key={action.label}
          variant="secondary"
          label={action.label}
          onPress={() => runAction(action)}
        />
      ))}
      <Button variant="plain" label="Cancel" onPress={() => setIsOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    width: 16,
    height: 64,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: getTint(colors.pro, 0.4),
  },
  menu: {
    position: 'absolute',
    top: '15%',
    left: space.section,
    right: space.section,
    borderColor: colors.pro,
  },
});
