import { SegmentedControl } from '@/shared/components';
import { ChoiceField, MeasureField, NumberField } from '@/shared/forms';

import { SEX_OPTIONS } from '../constants/options';

/** Edits the form fields `sex`, `birthYear` and `heightCm`. */
export function BodyFields() {
  return (
    <>
      <ChoiceField as={SegmentedControl} name="sex" label="Sex" options={SEX_OPTIONS} />
      <NumberField name="birthYear" label="Birth year" isInteger placeholder="YYYY" nextName="heightCm" />
      <MeasureField name="heightCm" label="Height" />
    </>
  );
}
