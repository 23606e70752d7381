import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useIsPro } from '@/features/subscription/hooks/useIsPro';
import { Button, Card, Footnote, SectionHeader, Text } from '@/shared/components';
import { colors } from '@/shared/theme';

import { ComparisonRow } from './ComparisonRow';
import { MetricBars } from './MetricBars';
import {
  describeComparisonMetrics,
  describeComparisonStatus,
  describePatternDetail,
  describePatternTitle,
} from '../utils/patterns/describePattern';
import { findPatterns, listComparisons } from '../utils/patterns/findPatterns';
import { PATTERN_WEEK_COUNT } from '../utils/patterns/patternDays';

const CHART_HEIGHT = 52;

function PatternCard({ pattern, waterUnit }) {
  const bars = pattern.bars.map(({ label, value, isFocus }) => ({ label, value, isMuted: !isFocus }));
  return (
    <Card>
      <Text variant="rowTitle" role="heading">
        {describePatternTitle(pattern)}
      </Text>
      <MetricBars metric={pattern.metric} bars={bars} waterUnit={waterUnit} height={CHART_HEIGHT} />
      <Text variant="caption">{describePatternDetail(pattern, waterUnit)}</Text>
    </Card>
  );
}

function PatternResults({ records, today }) {
  const { patterns, statuses } = useMemo(() => findPatterns(records, today), [records, today]);
  return (
    <>
      <SectionHeader title="Patterns" detail={`Last ${PATTERN_WEEK_COUNT} weeks`} />
      {patterns.map((pattern) => (
        <PatternCard key={pattern.metric} pattern={pattern} waterUnit={records.profile.waterUnit} />
      ))}
      {statuses.length > 0 && (
        <Card>
          {patterns.length === 0 && (
            <Text variant="description">A pattern appears here when your logs show a clear difference.</Text>
          )}
          {statuses.map((status) => (
            <ComparisonRow
              key={status.groupField}
              groupField={status.groupField}
              description={describeComparisonStatus(status)}
            />
          ))}
        </Card>
      )}
      {patterns.length > 0 && <Footnote>Patterns show what goes together, not what causes it.</Footnote>}
    </>
  );
}

function LockedPatterns({ records, today }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Patterns" />
      <Card color={colors.pro}>
        <Text variant="description">Pro looks for patterns in your own logs, on your phone.</Text>
        {listComparisons(records, today).map((comparison) => (
          <ComparisonRow
            key={comparison.groupField}
            groupField={comparison.groupField}
            description={describeComparisonMetrics(comparison)}
          />
        ))}
        <Button
          label="See patterns with Pro"
          color={colors.pro}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Card>
    </>
  );
}

export function PatternsSection(props) {
  return useIsPro() ? <PatternResults {...props} /> : <LockedPatterns {...props} />;
}
