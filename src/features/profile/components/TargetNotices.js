import { Notice } from '@/shared/components';

/** Explains each target that `defaultTargets` leaves out. */
export function TargetNotices({ defaultTargets }) {
  return (
    <>
      {defaultTargets.kcal === null && (
        <Notice message="From your answers, a calorie target may not be right for you, so we don’t suggest one or show an energy balance. Your clinician can guide you." />
      )}
      {defaultTargets.proteinG === null && (
        <Notice message="With kidney disease or a limit on fluids, protein and water targets need to come from your clinician. You can enter their figures under Daily targets in Settings." />
      )}
    </>
  );
}
