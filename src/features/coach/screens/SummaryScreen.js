import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';

import { useIsPro } from '@/features/subscription/hooks/useIsPro';
import {
  Button,
  Footnote,
  LoadingIndicator,
  ModalScreen,
  Notice,
  SegmentedControl,
  Text,
} from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { colors } from '@/shared/theme';
import { runWithRetry } from '@/shared/utils/writes';
import { useStorageState } from '@/storage';

import { approveSummary, withdrawSummary } from '../actions';
import { SummaryPreview } from '../components/SummaryPreview';
import { SUMMARY_PERIOD_DAYS } from '../constants/limits';
import { useSummarySharing } from '../hooks/useSummarySharing';
import { formatWithheldTargets } from '../utils/withheldTargets';

export function SummaryScreen({ navigation }) {
  const closeScreen = useCloseScreen();
  const isPro = useIsPro();
  const isHistoryLoaded = useStorageState((state) => state.isHistoryLoaded);
  const { isShared, isPaused, periodDays: sharedPeriodDays, withheldTargets } = useSummarySharing();
  const [periodDays, setPeriodDays] = useState(sharedPeriodDays ?? SUMMARY_PERIOD_DAYS.free);

  const periodOptions = [
    { value: SUMMARY_PERIOD_DAYS.free, label: '7 days' },
    { value: SUMMARY_PERIOD_DAYS.pro, label: isPro ? '4 weeks' : '4 weeks · Pro' },
  ];

  function selectPeriod(nextPeriodDays) {
    if (nextPeriodDays === SUMMARY_PERIOD_DAYS.pro && !isPro) navigation.navigate('Paywall');
    else setPeriodDays(nextPeriodDays);
  }

  async function startSharing() {
    if (await runWithRetry(() => approveSummary({ periodDays, withheldTargets }))) closeScreen();
  }

  async function stopSharing() {
    if (await runWithRetry(withdrawSummary)) closeScreen();
  }

  const footer = (
    <>
      {periodDays !== sharedPeriodDays && (
        <Button label="Share this summary" isDisabled={!isHistoryLoaded} onPress={startSharing} />
      )}
      {(isShared || isPaused) && <Button variant="secondary" label="Stop sharing" onPress={stopSharing} />}
    </>
  );

  return (
    <ModalScreen title="Coach summary" footer={footer}>
      <Text variant="description">
        With your summary, replies use your own figures. Everything in it is below. It’s updated and sent with
        each message, and our server doesn’t keep it.
      </Text>
      {withheldTargets.length > 0 && (
        <Notice
          icon={StethoscopeIcon}
          color={colors.medication}
          title="This hints at your health"
          message={`It shows no target for ${formatWithheldTargets(withheldTargets)}, so the coach can tell there may be a health reason, though not which. If you’ve entered your clinician’s target instead, it isn’t sent.`}
        />
      )}
      <SegmentedControl label="Period" options={periodOptions} value={periodDays} onChange={selectPeriod} />
      {isHistoryLoaded ? (
        <SummaryPreview periodDays={periodDays} withheldTargets={withheldTargets} />
      ) : (
        <LoadingIndicator label="Loading your logs" />
      )}
      <Footnote>
        It never includes your weight itself, your medication, doses, meal names or notes. If you stop
        sharing, earlier messages are no longer sent either.
      </Footnote>
    </ModalScreen>
  );
}
