import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Notice, SegmentedControl, ToggleChips } from '@/shared/components';
import { FieldFrame } from '@/shared/forms';
import { colors, space } from '@/shared/theme';
import { findOption } from '@/shared/utils/options';

import { SEVERITY_OPTIONS, SYMPTOM_OPTIONS } from '../constants/options';
import { getSymptomLabel } from '../utils/checkins';

function SeverityControl({ symptom, onChange }) {
  const label = getSymptomLabel(symptom.name);
  const options = SEVERITY_OPTIONS.map((option) => ({
    ...option,
    accessibilityLabel: `${label}, ${option.value}`,
  }));
  return (
    <FieldFrame label={label}>
      <SegmentedControl
        label={`${label} severity`}
        options={options}
        value={symptom.severity}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

/** Selects side effects and a severity for each. `value` is an array of Symptom. */
export function SymptomPicker({ label, value: symptoms, onChange }) {
  const selectedNames = symptoms.map((symptom) => symptom.name);
  const importedOptions = selectedNames
    .filter((name) => !findOption(SYMPTOM_OPTIONS, name))
    .map((name) => ({ value: name, label: name }));

  function selectNames(names) {
    onChange(
      names.map((name) => symptoms.find((symptom) => symptom.name === name) ?? { name, severity: 'mild' }),
    );
  }

  function setSeverity(name, severity) {
    onChange(symptoms.map((symptom) => (symptom.name === name ? { name, severity } : symptom)));
  }

  return (
    <View style={styles.picker}>
      <ToggleChips
        label={label}
        options={[...SYMPTOM_OPTIONS, ...importedOptions]}
        value={selectedNames}
        onChange={selectNames}
        color={colors.mood}
      />
      {symptoms.map((symptom) => (
        <SeverityControl
          key={symptom.name}
          symptom={symptom}
          onChange={(severity) => setSeverity(symptom.name, severity)}
        />
      ))}
      {symptoms.some((symptom) => symptom.severity === 'severe') && (
        <Notice
          icon={TriangleAlertIcon}
          color={colors.error}
          message="Please tell your clinician about a severe side effect. If you have severe or lasting stomach pain, feel faint or can’t keep fluids down, get urgent medical care now."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.gap },
});
