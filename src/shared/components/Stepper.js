import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { playSelectionHaptic } from '../utils/haptics';
import { clampNumber } from '../utils/numbers';

/** Minus and plus buttons around `children`, which display `value`. `label` names the quantity. */
export function Stepper({ label, value, onChange, limits, step = 1, children }) {
  function changeValue(difference) {
    playSelectionHaptic();
    onChange(clampNumber(value + difference, limits));
  }

  return (
    <Row>
      <IconButton
        icon={MinusIcon}
        label={`Decrease ${label}`}
        isDisabled={value <= limits.min}
        onPress={() => changeValue(-step)}
      />
      <View aria-live="polite" style={styles.value}>
        {children}
      </View>
      <IconButton
        icon={PlusIcon}
        label={`Increase ${label}`}
        isDisabled={value >= limits.max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
});
