import { StyleSheet } from 'react-native';

import { sizes, space } from '../theme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ title: string, detail?: string, action?: { label: string, accessibilityLabel?: string, onPress: () => void } }} props */
export function SectionHeader({ title, detail, action }) {
  return (
    <Row isSpread style={action ? styles.headerWithAction : styles.header}>
      <Text variant="sectionLabel" role="heading">
        {title}
      </Text>
      {detail && <Text variant="label">{detail}</Text>}
      {action && (
        <Touchable
          label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="control">{action.label}</Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: space.small },
  // Offsets the action's touch target, so that the title is spaced like one without an action.
  headerWithAction: { marginTop: -6, marginBottom: -space.gap },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
