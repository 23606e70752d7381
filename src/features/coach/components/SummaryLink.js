import { useNavigation } from '@react-navigation/native';
import ShieldIcon from 'lucide-react-native/icons/shield';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';

import { colors } from '@/shared/theme';

import { CaptionLink } from './CaptionLink';
import { useSummarySharing } from '../hooks/useSummarySharing';
import { describeSharing } from '../utils/describeSummary';

export function SummaryLink() {
  const navigation = useNavigation();
  const sharing = useSummarySharing();
  const text = describeSharing(sharing);
  return (
    <CaptionLink
      icon={sharing.isShared ? ShieldCheckIcon : ShieldIcon}
      iconColor={sharing.isShared ? colors.brand : colors.textSoft}
      text={text}
      actionLabel="Review"
      label={`${text}. Review summary`}
      onPress={() => navigation.navigate('CoachSummary')}
    />
  );
}
