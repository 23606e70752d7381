import { Card, Figure, SegmentedControl, Stepper, ToggleChips } from '@/shared/components';
import { ChoiceField } from '@/shared/forms';

import { SESSION_MINUTES_LIMITS } from '../constants/limits';
import { EQUIPMENT_OPTIONS, EXPERIENCE_OPTIONS, LIMITATION_OPTIONS } from '../constants/options';

const SESSION_MINUTES_STEP = 5;

function SessionMinutesStepper({ value, onChange }) {
  return (
    <Card>
      <Stepper
        label="minutes"
        value={value}
        onChange={onChange}
        limits={SESSION_MINUTES_LIMITS}
        step={SESSION_MINUTES_STEP}
      >
        <Figure value={value} unit="minutes" />
      </Stepper>
    </Card>
  );
}

/** Edits the form field `workoutPreferences`. */
export function WorkoutPreferenceFields() {
  return (
    <>
      <ChoiceField
        as={SegmentedControl}
        name="workoutPreferences.experience"
        label="Strength training"
        options={EXPERIENCE_OPTIONS}
      />
      <ChoiceField
        as={ToggleChips}
        name="workoutPreferences.equipment"
        label="Equipment you can use, if any"
        options={EQUIPMENT_OPTIONS}
      />
      <ChoiceField
        as={ToggleChips}
        name="workoutPreferences.limitations"
        label="Anything sore or difficult"
        options={LIMITATION_OPTIONS}
      />
      <ChoiceField
        as={SessionMinutesStepper}
        name="workoutPreferences.minutesPerSession"
        label="Time for one workout"
      />
    </>
  );
}
