import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, ScreenFrame, Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { describeSessionTitle } from '../../utils/describe';
import { SessionSummary } from '../SessionSummary';

export function Completion({ session }) {
  const navigation = useNavigation();
  useEffect(playSuccessHaptic, []);

  return (
    <ScreenFrame footer={<Button label="Done" onPress={() => navigation.popTo('Tabs')} />}>
      <View style={styles.heading}>
        <IconTile icon={CheckIcon} color={colors.movement} size={72} />
        <Text variant="formTitle" role="heading" align="center">
          Workout complete
        </Text>
        <Text variant="description" align="center">
          {describeSessionTitle(session)}
        </Text>
      </View>
      <SessionSummary session={session} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.small, paddingTop: space.section, paddingBottom: space.small },
});
