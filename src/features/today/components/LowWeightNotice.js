import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';

import { updateProfile } from '@/features/profile/actions';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { changeTargetsFrom, getKcalTargetStartDate } from '@/features/profile/utils/datedTargets';
import { isCalorieGuidanceSuitable } from '@/features/profile/utils/defaultTargets';
import { useWeightKgOn } from '@/features/weight/hooks/useWeightKgOn';
import { Notice } from '@/shared/components';
import { colors } from '@/shared/theme';
import { runWithRetry } from '@/shared/utils/writes';

/**
 * Shown while an underweight user has a calorie target that was set at a higher weight. The target is
 * not removed automatically, because one mistyped weigh-in would then discard a clinician's figure.
 */
export function LowWeightNotice({ today, targetKcal }) {
  const profile = useProfile();
  const earlierWeightKg = useWeightKgOn(getKcalTargetStartDate(profile.targets, today));
  const weightKg = useWeightKgOn(today);
  const wasSuitable = isCalorieGuidanceSuitable({ profile, weightKg: earlierWeightKg, date: today });
  const isSuitable = isCalorieGuidanceSuitable({ profile, weightKg, date: today });
  if (!targetKcal || isSuitable || !wasSuitable) return null;

  function removeTarget() {
    const targets = changeTargetsFrom(profile.targets, { effectiveDate: today, changes: { kcal: null } });
    return updateProfile({ targets });
  }

  return (
    <Notice
      icon={StethoscopeIcon}
      color={colors.medication}
      title="Please talk to your clinician"
      message="Your latest weight is low for your height, so your calorie target may no longer be right for you."
      actions={[{ label: 'Remove calorie target', onPress: () => runWithRetry(removeTarget) }]}
    />
  );
}
