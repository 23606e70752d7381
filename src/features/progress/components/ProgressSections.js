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
  // The weight card fills most of the screen, so the first paint does not wait for what is below it.
  const hasPainted = useDeferredValue(true, false);

  return (
    <>
      <WeightSection records={records} today={today} />
      {hasPainted && (
        <>
          <WeekSection records={records} now={now} />
          <StreaksCard records={records} now={now} />
          <PatternsSection records={records} today={today} />
          <Footnote>{ESTIMATE_NOTE}</Footnote>
        </>
      )}
    </>
  );
});
