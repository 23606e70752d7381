import { useProfile } from '@/features/profile/hooks/useProfile';
import { Card, Stepper, Text } from '@/shared/components';
import { ChoiceField, FieldFrame } from '@/shared/forms';

import { formatTarget } from '../utils/formatTarget';

function TargetStepper({ metric, label, ...stepperProps }) {
  const { waterUnit } = useProfile();
  return (
    <Stepper label={label.toLowerCase()} step={metric.step} {...stepperProps}>
      <Text variant="small" color={metric.color}>
        {label}
      </Text>
      <Text variant="figure">{formatTarget({ metric, waterUnit, target: stepperProps.value })}</Text>
    </Stepper>
  );
}

/** Edits each of `metrics` in the form field `targets`, within `getLimits(metric)`. */
export function TargetFields({ label, hint, metrics, getLimits }) {
  if (metrics.length === 0) return null;
  return (
    <FieldFrame label={label} hint={hint}>
      <Card>
        {metrics.map((metric) => (
          <ChoiceField
            key={metric.name}
            as={TargetStepper}
            name={`targets.${metric.name}`}
            label={metric.label}
            isLabelHidden
            metric={metric}
            limits={getLimits(metric)}
          />
        ))}
      </Card>
    </FieldFrame>
  );
}
