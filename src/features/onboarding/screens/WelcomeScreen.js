import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import LockIcon from 'lucide-react-native/icons/lock';
import SyringeIcon from 'lucide-react-native/icons/syringe';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAccount } from '@/features/account/hooks/useAccount';
import {
  BrandMark,
  Button,
  CorruptDataNotice,
  Footnote,
  IconTile,
  Row,
  ScreenFrame,
  Text,
} from '@/shared/components';
import { SHORT_DISCLAIMER } from '@/shared/copy/messages';
import { colors, space } from '@/shared/theme';

import { setupDraftStore } from '../store';

const BENEFITS = [
  { icon: SyringeIcon, color: colors.medication, text: 'Keep track of every dose' },
  { icon: DumbbellIcon, color: colors.movement, text: 'Stay strong with short workouts' },
  { icon: LockIcon, color: colors.water, text: 'Your logs stay on this phone' },
];

const TALL_WINDOW_HEIGHT = 760;

export function WelcomeScreen({ navigation }) {
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const account = useAccount();
  const hasStartedSetup = setupDraftStore.useValue()?.stepIndex > 0;

  const footer = (
    <>
      <Button
        label={hasStartedSetup ? 'Continue setup' : 'Get started'}
        onPress={() => navigation.navigate('Setup')}
      />
      <Row canWrap style={styles.links}>
        {!account && <Button variant="plain" label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
        <Button variant="plain" label="Restore a backup" onPress={() => navigation.navigate('Restore')} />
      </Row>
      <Footnote>{SHORT_DISCLAIMER}</Footnote>
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      <CorruptDataNotice />
      <View style={styles.mark}>
        <BrandMark size={isTall ? 196 : 56} />
      </View>
      <Text variant="sectionLabel" color={colors.brand}>
        Evenpace
      </Text>
      <Text variant={isTall ? 'screenTitle' : 'formTitle'} role="heading" style={styles.title}>
        Your GLP-1 routine,{'\n'}at your own pace.
      </Text>
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, color, text }) => (
          <Row key={text} gap={space.gap}>
            <IconTile icon={icon} color={color} />
            <Text>{text}</Text>
          </Row>
        ))}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  mark: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.gap },
  title: { marginTop: -space.tiny, marginBottom: space.tiny },
  benefits: { flexGrow: 1, gap: space.card },
  links: { justifyContent: 'center' },
});
