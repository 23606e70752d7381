import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsPro } from '@/features/subscription/hooks/useIsPro';
import {
  Badge,
  Button,
  Card,
  ListRow,
  Row,
  SectionHeader,
  SegmentedControl,
  Text,
} from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '@/shared/utils/dates';
import { findOption } from '@/shared/utils/options';
import { runWithRetry } from '@/shared/utils/writes';

import { PlanWeekCard } from './PlanWeekCard';
import { startFourWeekPlan } from '../actions';
import { FOCUS_OPTIONS } from '../constants/fourWeekPlan';
import { useProposedPlanWeeks } from '../hooks/usePlanWeeks';

const START_OPTIONS = [
  { value: 'today', label: 'From today' },
  { value: 'next_monday', label: 'From next Monday' },
];
/** With fewer days left in this week, next Monday is the default start. */
const MIN_FIRST_WEEK_DAYS = 5;

function FocusRow({ week }) {
  const { icon, color, title, description } = findOption(FOCUS_OPTIONS, week.focus);
  return (
    <ListRow icon={icon} color={color} title={`Week ${week.index + 1}: ${title}`} subtitle={description} />
  );
}

export function PlanProposal() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const today = useToday();
  const nextMonday = addDays(getWeekStart(today), DAYS_PER_WEEK);
  const [start, setStart] = useState(
    countDaysBetween(today, nextMonday) >= MIN_FIRST_WEEK_DAYS ? 'today' : 'next_monday',
  );
  const weeks = useProposedPlanWeeks(start === 'today' ? today : nextMonday);
  const [startPlan] = useExclusiveAction(() => runWithRetry(() => startFourWeekPlan(weeks)));

  return (
    <>
      <Card color={isPro ? colors.brand : colors.pro}>
        <Row isSpread>
          <Text variant="heading" role="heading">
            Build up gently
          </Text>
          {!isPro && <Badge label="Pro" color={colors.pro} />}
        </Row>
        <Text variant="description">
          One focus a week, a plan for each workout day, and small steps up to your daily targets. You can
          edit any week later.
        </Text>
        {isPro ? (
          <>
            <SegmentedControl label="Start" options={START_OPTIONS} value={start} onChange={setStart} />
            <Button label="Start this plan" onPress={startPlan} />
          </>
        ) : (
          <Button label="Unlock with Pro" color={colors.pro} onPress={() => navigation.navigate('Paywall')} />
        )}
      </Card>
      <SectionHeader title="The four weeks" />
      {weeks.map((week) =>
        isPro ? <PlanWeekCard key={week.index} week={week} /> : <FocusRow key={week.index} week={week} />,
      )}
    </>
  );
}
