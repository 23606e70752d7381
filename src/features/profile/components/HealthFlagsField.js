import { ToggleChips } from '@/shared/components';
import { ChoiceField } from '@/shared/forms';

import { HEALTH_FLAG_OPTIONS } from '../constants/options';

export function HealthFlagsField() {
  return (
    <ChoiceField
      as={ToggleChips}
      name="healthFlags"
      label="Do any of these apply to you?"
      hint="If one does, we leave the targets it affects to you and your clinician."
      options={HEALTH_FLAG_OPTIONS}
    />
  );
}
