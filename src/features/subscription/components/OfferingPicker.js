import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import StoreIcon from 'lucide-react-native/icons/store';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { Card, LoadingIndicator, Notice, Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';

const PERIOD_LABELS = { month: 'Monthly', year: 'Yearly' };

function OfferingCard({ offering: { period, price }, isSelected, onPress }) {
  const RadioIcon = isSelected ? CircleCheckIcon : CircleIcon;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      label={`${PERIOD_LABELS[period]}, ${price} every ${period}`}
      color={isSelected ? colors.brand : undefined}
      hasHaptic
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <RadioIcon color={isSelected ? colors.brand : colors.textFaint} size={24} />
      <View style={styles.period}>
        <Text variant="rowTitle">{PERIOD_LABELS[period]}</Text>
        <Text variant="caption">Billed every {period}</Text>
      </View>
      <Text variant="rowTitle">{price}</Text>
    </Card>
  );
}

/** Shows the store's offerings, or why there are none. */
export function OfferingPicker({ offeringsQuery, selectedId, onSelect }) {
  const { data: offerings, isFetching, refetch } = offeringsQuery;

  if (!offerings && isFetching) return <LoadingIndicator label="Loading prices" />;
  if (!offerings) {
    return (
      <Notice
        icon={WifiOffIcon}
        title="We couldn’t load the prices"
        message="Check your connection, then try again."
        actions={[{ label: 'Try again', onPress: refetch }]}
      />
    );
  }
  if (offerings.length === 0) {
    return (
      <Notice
        icon={StoreIcon}
        color={colors.pro}
        title="Pro isn’t on sale right now"
        message="Tracking, reminders and your starter workout stay free. Already have Pro? Restore it below."
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Billing period" style={styles.list}>
      {offerings.map((offering) => (
        <OfferingCard
          key={offering.id}
          offering={offering}
          isSelected={offering.id === selectedId}
          onPress={() => onSelect(offering.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.gap },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  selectedCard: { borderColor: colors.brand },
  period: { flex: 1 },
});
