import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import { FlatList } from 'react-native';

import { DetailScreen, EmptyState, screenContentStyle } from '@/shared/components';
import { colors } from '@/shared/theme';

import { DoseRow } from '../components/DoseRow';
import { useDoseHistory } from '../hooks/useDoseHistory';

export function DoseHistoryScreen({ navigation }) {
  const items = useDoseHistory();
  const emptyState = (
    <EmptyState
      icon={CalendarDaysIcon}
      color={colors.medication}
      message="Your doses will be listed here."
      action={{ label: 'Log a dose', onPress: () => navigation.navigate('DoseForm') }}
    />
  );

  return (
    <DetailScreen title="Dose history" body="custom">
      <FlatList
        data={items}
        renderItem={({ item }) => <DoseRow item={item} />}
        ListEmptyComponent={emptyState}
        contentContainerStyle={screenContentStyle}
        windowSize={5}
      />
    </DetailScreen>
  );
}
