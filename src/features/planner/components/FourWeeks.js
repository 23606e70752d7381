import { useNavigation } from '@react-navigation/native';
import FlagIcon from 'lucide-react-native/icons/flag';

import { useServices } from '@/services/ServicesProvider';
import { Button, Footnote, Notice } from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { formatDateInSentence } from '@/shared/utils/format';
import { runWithRetry } from '@/shared/utils/writes';

import { PlanProposal } from './PlanProposal';
import { PlanWeekCard } from './PlanWeekCard';
import { endFourWeekPlan } from '../actions';
import { usePlanWeeks } from '../hooks/usePlanWeeks';
import { fourWeekPlanStore } from '../store';
import { getPlanEndDate } from '../utils/fourWeekPlan';

const END_DIALOG = {
  title: 'End this plan?',
  message: 'Your usual daily targets will apply again. Everything you logged stays.',
  confirmLabel: 'End plan',
  isDestructive: true,
};

/** A plan that has been started stays editable without Pro. */
function StartedPlan({ plan }) {
  const navigation = useNavigation();
  const { dialog } = useServices();
  const today = useToday();
  const weeks = usePlanWeeks(plan);

  const [endPlan] = useExclusiveAction(async () => {
    if (await dialog.confirm(END_DIALOG)) await runWithRetry(() => endFourWeekPlan({ plan, today }));
  });

  return (
    <>
      {plan.startDate > today && (
        <Notice message={`Your plan starts ${formatDateInSentence(plan.startDate, today)}.`} />
      )}
      {weeks.map((week) => (
        <PlanWeekCard
          key={week.index}
          week={week}
          isStarted
          onEdit={
            week.endDate >= today
              ? () => navigation.navigate('PlannerWeekForm', { weekIndex: week.index })
              : undefined
          }
        />
      ))}
      <Button variant="destructive" label="End plan" onPress={endPlan} />
      <Footnote>
        A plan never lowers your calories. Your usual targets return when it ends, and changing one in
        Settings replaces its remaining steps.
      </Footnote>
    </>
  );
}

export function FourWeeks() {
  const today = useToday();
  const plan = fourWeekPlanStore.useValue();
  if (plan && getPlanEndDate(plan) >= today) return <StartedPlan plan={plan} />;

  return (
    <>
      {plan && (
        <Notice
          icon={FlagIcon}
          color={colors.brand}
          title={`Your plan ended ${formatDateInSentence(getPlanEndDate(plan), today)}`}
          message="Your usual daily targets apply again."
        />
      )}
      <PlanProposal />
    </>
  );
}
