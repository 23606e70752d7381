import { useNavigation } from '@react-navigation/native';
import InfoIcon from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { space } from '@/shared/theme';

import { CaptionLink } from './CaptionLink';

/** Always on screen, because `detectUrgentMessage` can miss an emergency. */
export function GuidanceLink() {
  const navigation = useNavigation();
  return (
    <CaptionLink
      icon={InfoIcon}
      text="General guidance, not medical advice."
      actionLabel="Urgent care"
      label="General guidance, not medical advice. Urgent care: when to get it"
      onPress={() => navigation.navigate('Disclaimer')}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { marginHorizontal: space.screen },
});
