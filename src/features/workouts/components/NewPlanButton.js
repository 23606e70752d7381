import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsPro } from '@/features/subscription/hooks/useIsPro';
import { Badge, Text, Touchable } from '@/shared/components';
import { colors, sizes, space, surfaceStyles } from '@/shared/theme';

/** Below this window width, the label does not fit beside the screen title. */
const MIN_LABELLED_WIDTH = 360;

export function NewPlanButton() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { width, fontScale } = useWindowDimensions();
  const hasLabel = width / fontScale >= MIN_LABELLED_WIDTH;

  return (
    <Touchable
      label={isPro ? 'New plan' : 'New plan, Pro'}
      onPress={() => navigation.navigate(isPro ? 'PlanBuilder' : 'Paywall')}
      style={styles.button}
    >
      {(isPro || !hasLabel) && <PlusIcon color={colors.text} size={18} />}
      {hasLabel && <Text variant="control">New plan</Text>}
      {!isPro && <Badge label="Pro" color={colors.pro} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...surfaceStyles.chip,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.gap,
  },
});
