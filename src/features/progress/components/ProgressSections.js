import { memo, useDeferredValue } from 'react';

import { Footnote } from '@/shared/components';
import { ESTIMATE_NOTE } from '@/shared/copy/messages';
import { getLocalDate } from '@/shared/utils/dates';

import { PatternsSection } from './PatternsSection';
import { StreaksCard } from './StreaksCard';
import { WeekSection } from './WeekSection';
import { WeightSection } from './WeightSection';

export const ProgressSections = memo(function ProgressSections({ records, now }) {
  const today = getLocalDate(now);
  // Streaks and patterns start off screen and read the most records, so the first paint does not wait for them.
  const hasPainted = useDeferredValue(true, false);

  return (
    <>
      <WeightSection records={records} today={today} />
      <WeekSection records={records} now={now} />
      {hasPainted && (
        <>
          <StreaksCard records={records} now={now} />
          <PatternsSection records={records} today={today} />
          <Footnote>{ESTIMATE_NOTE}</Footnote>
        </>
      )}
    </>
  );
});
