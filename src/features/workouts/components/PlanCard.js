import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Row, Text, Touchable } from '@/shared/components';
import { colors, space } from '@/shared/theme';

import { PlanFigures } from './PlanFigures';
import { StartButtons } from './StartButtons';
import { describePlan } from '../utils/describe';

export function PlanCard({ plan }) {
  const navigation = useNavigation();
  return (
    <Card color={colors.movement}>
      <Touchable
        accessibilityHint="Opens the plan"
        onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        style={styles.summary}
      >
        <View>
          <Row gap={2}>
            <Row isSpread canWrap gap={space.tiny} style={styles.title}>
              <Text variant="heading">{plan.title}</Text>
              {plan.starter && <Badge label="Starter" color={colors.movement} />}
              {plan.excludedExerciseNames.length > 0 && <Badge label="Adjusted" />}
            </Row>
            <ChevronRightIcon color={colors.textSoft} size={16} />
          </Row>
          <Text variant="caption">{describePlan(plan)}</Text>
        </View>
        <PlanFigures exercises={plan.exercises} />
      </Touchable>
      <StartButtons plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.gap },
  title: { flex: 1, marginBottom: 2 },
});
