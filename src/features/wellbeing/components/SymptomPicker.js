import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, SegmentedControl, ToggleChips, useScrollToView } from '@/shared/components';
import { FieldFrame } from '@/shared/forms';
import { colors, space } from '@/shared/theme';
import { findOption } from '@/shared/utils/options';

import { SEVERITY_OPTIONS, SYMPTOM_OPTIONS } from '../constants/options';
import { getSymptomLabel } from '../utils/checkins';

const SEVERE_SYMPTOM_WARNING =
  'Please tell your clinician about a severe side effect. If you have severe or lasting stomach pain, feel faint or can’t keep fluids down, get urgent medical care now.';

function SeverityControl({ symptom, hasWarning, onChange }) {
  const viewRef = useRef(null);
  const scrollToView = useScrollToView();
  const label = getSymptomLabel(symptom.name);
  const options = SEVERITY_OPTIONS.map((option) => ({
    ...option,
    accessibilityLabel: `${label}, ${option.value}`,
  }));

  function selectSeverity(severity) {
    onChange(severity);
    // The warning would otherwise be rendered outside the viewport.
    if (severity === 'severe') scrollToView(viewRef.current);
  }

  return (
    <View ref={viewRef} style={styles.column}>
      <FieldFrame label={label}>
        <SegmentedControl
          label={`${label} severity`}
          options={options}
          value={symptom.severity}
          onChange={selectSeverity}
        />
      </FieldFrame>
      {hasWarning && (
        <Notice icon={TriangleAlertIcon} color={colors.error} message={SEVERE_SYMPTOM_WARNING} />
      )}
    </View>
  );
}

/** Selects side effects and a severity for each. `value` is an array of Symptom. */
export function SymptomPicker({ label, value: symptoms, onChange }) {
  const selectedNames = symptoms.map((symptom) => symptom.name);
  const firstSevereSymptom = symptoms.find((symptom) => symptom.severity === 'severe');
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
    <View style={styles.column}>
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
          hasWarning={symptom === firstSevereSymptom}
          onChange={(severity) => setSeverity(symptom.name, severity)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.gap },
});
