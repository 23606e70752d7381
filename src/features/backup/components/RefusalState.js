import { useNavigation } from '@react-navigation/native';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileXIcon from 'lucide-react-native/icons/file-x';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { EmptyState, Footnote } from '@/shared/components';
import { colors } from '@/shared/theme';

import { describeRefusal } from '../utils/describeRefusal';

export function RefusalState({ refusal, hasProfile }) {
  const navigation = useNavigation();
  const { title, message } = describeRefusal(refusal);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const importAction = hasProfile
    ? { label: 'Go to Import', onPress: () => navigation.replace('Import') }
    : { label: 'Set up Evenpace first', onPress: () => navigation.replace('Setup') };
  const stateProps =
    refusal.reason === 'spreadsheet'
      ? { icon: FileSpreadsheetIcon, action: importAction }
      : { icon: FileXIcon, color: colors.error };

  return (
    <>
      <EmptyState title={title} message={message} {...stateProps} />
      <Footnote>Nothing on this phone has changed.</Footnote>
    </>
  );
}
