import { useWatch } from 'react-hook-form';

import { RoutineFields } from '@/features/medication/components/RoutineFields';
import { SegmentedControl } from '@/shared/components';
import { ChoiceField, TextField } from '@/shared/forms';
import { useToday } from '@/shared/hooks/useNow';

import { isDoseDay } from '../utils/answers';

const TAKEN_TODAY_OPTIONS = [
  { value: true, label: 'Already taken' },
  { value: false, label: 'Not yet' },
];

export function MedicationStep() {
  const today = useToday();
  const [routine, weekday] = useWatch({ name: ['routine', 'weekday'] });
  return (
    <>
      <RoutineFields />
      {isDoseDay({ routine, weekday }, today) && (
        <ChoiceField
          as={SegmentedControl}
          name="isDoseTakenToday"
          label="Have you taken today’s dose?"
          options={TAKEN_TODAY_OPTIONS}
        />
      )}
      {routine && (
        <TextField name="name" label="Medication name" placeholder="Optional" autoCorrect={false} />
      )}
    </>
  );
}
