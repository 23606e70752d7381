import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, getTint, radii, space } from '../theme';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

function SwipeAction({ icon: Icon, label, entryTitle, color, onPress }) {
  return (
    <Touchable
      label={`${label} ${entryTitle}`}
      onPress={onPress}
      style={[styles.action, { backgroundColor: getTint(color) }]}
    >
      <Icon color={color} size={18} />
      <Text variant="small" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A ListRow that a tap edits, and that a swipe opens to Edit and Delete. */
export function EntryRow({ onEdit, onDelete, ...rowProps }) {
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function closeAndRun(action) {
    swipeableRef.current.close();
    action();
  }

  // The actions mount only once a swipe starts: until then they would be invisible, yet focusable.
  const renderActions = () => (
    <View style={styles.actions}>
      {isSwiped && (
        <>
          <SwipeAction
            icon={PencilIcon}
            label="Edit"
            entryTitle={rowProps.title}
            color={colors.text}
            onPress={() => closeAndRun(onEdit)}
          />
          <SwipeAction
            icon={TrashIcon}
            label="Delete"
            entryTitle={rowProps.title}
            color={colors.error}
            onPress={() => closeAndRun(onDelete)}
          />
        </>
      )}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <ListRow {...rowProps} onPress={() => !isSwiped && onEdit()} />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { width: 144, flexDirection: 'row', gap: space.small, paddingLeft: space.small },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    borderRadius: radii.row,
  },
});
