import { memo, useDeferredValue } from 'react';

import { Footnote } from '@/shared/components';
import { ESTIMATE_NOTE } from '@/shared/copy/messages';
import { useNow } from '@/shared/hooks/useNow';
import { getLocalDate } from '@/shared/utils/dates';

import { PatternsSection } from './PatternsSection';
import { StreaksCard } from './StreaksCard';
import { WeekSection } from './WeekSection';
import { WeightSection } from './WeightSection';
import { useHealthRecords } from '../hooks/useHealthRecords';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';

const HabitSections = memo(function HabitSections({ records, now }) {
  return (
    <>
      <WeekSection records={records} now={now} />
      <StreaksCard records={records} now={now} />
      <PatternsSection records={records} today={getLocalDate(now)} />
      <Footnote>{ESTIMATE_NOTE}</Footnote>
    </>
  );
});

/** Mount it only once the history has loaded, because a hidden tab keeps the records that it mounted with. */
export function ProgressSections() {
  // A hidden tab must not recompute its summaries for each entry logged elsewhere.
  const records = useValueWhileFocused(useHealthRecords());
  const now = useValueWhileFocused(useNow());
  // The weight card fills most of the screen, so a paint does not wait for the sections below it.
  const deferredRecords = useDeferredValue(records, null);
  const deferredNow = useDeferredValue(now);

  return (
    <>
      <WeightSection records={records} today={getLocalDate(now)} />
      {deferredRecords && <HabitSections records={deferredRecords} now={deferredNow} />}
    </>
  );
}
