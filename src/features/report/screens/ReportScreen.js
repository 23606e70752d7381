import { useMemo, useState } from 'react';

import { useHealthRecords } from '@/features/progress/hooks/useHealthRecords';
import { getFirstRecordDate } from '@/features/progress/utils/dateRanges';
import { DetailScreen, Footnote, LoadingIndicator, Text } from '@/shared/components';
import { useNow, useToday } from '@/shared/hooks/useNow';
import { useStorageState } from '@/storage';

import { PeriodPicker } from '../components/PeriodPicker';
import { ReportContents } from '../components/ReportContents';
import { ShareReportButton } from '../components/ShareReportButton';
import { createReport } from '../utils/createReport';
import { getPeriodDates } from '../utils/period';

export function ReportScreen() {
  const now = useNow();
  const today = useToday();
  const records = useHealthRecords();
  const isHistoryLoaded = useStorageState((state) => state.isHistoryLoaded);
  const [period, setPeriod] = useState({ preset: 'twelve_weeks' });
  const firstRecordDate = getFirstRecordDate(records);
  const { startDate, endDate } = getPeriodDates(period, { firstRecordDate, today });
  const report = useMemo(
    () => (isHistoryLoaded ? createReport(records, { startDate, endDate, now }) : null),
    [isHistoryLoaded, records, startDate, endDate, now],
  );

  return (
    <DetailScreen title="Clinician report" footer={report && <ShareReportButton report={report} />}>
      <Text variant="description">A PDF of one or two pages, to print or send before an appointment.</Text>
      <PeriodPicker
        preset={period.preset}
        startDate={startDate}
        endDate={endDate}
        firstRecordDate={firstRecordDate}
        today={today}
        onChange={setPeriod}
      />
      {report ? <ReportContents report={report} /> : <LoadingIndicator label="Loading your history…" />}
      <Footnote>
        The report is made on your phone. It also gives your sex, birth year and height. Your notes, moods and
        coach messages are left out.
      </Footnote>
    </DetailScreen>
  );
}
