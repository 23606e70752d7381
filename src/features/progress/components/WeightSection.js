import { useNavigation } from '@react-navigation/native';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import WeightIcon from 'lucide-react-native/icons/weight';
import { memo, useMemo } from 'react';

import { Card, EmptyState, Notice } from '@/shared/components';
import { colors } from '@/shared/theme';

import { WeightCard } from './WeightCard';
import { summarizeWeight } from '../utils/weightSummary';

export const WeightSection = memo(function WeightSection({ records, today }) {
  const navigation = useNavigation();
  const { profile, weightEntries } = records;
  const summary = useMemo(
    () => summarizeWeight({ profile, weightEntries, today }),
    [profile, weightEntries, today],
  );

  if (!summary) {
    return (
      <Card>
        <EmptyState
          icon={WeightIcon}
          message="Your weight trend starts with your first weigh-in."
          action={{ label: 'Add weight', onPress: () => navigation.navigate('WeightForm') }}
        />
      </Card>
    );
  }
  return (
    <>
      <WeightCard records={records} summary={summary} today={today} />
      {summary.isLossFast && (
        <Notice
          icon={StethoscopeIcon}
          color={colors.medication}
          title="Worth a mention"
          message="Your weight has come down quickly over the last four weeks. It’s a good idea to let your clinician know."
          actions={[{ label: 'Make a report', onPress: () => navigation.navigate('Report') }]}
        />
      )}
    </>
  );
});
