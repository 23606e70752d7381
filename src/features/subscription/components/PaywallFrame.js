import XIcon from 'lucide-react-native/icons/x';

import { IconButton, Row, ScreenFrame, Text } from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { colors } from '@/shared/theme';

export function PaywallFrame({ title, footer, children }) {
  const closeScreen = useCloseScreen();
  const header = (
    <Row isSpread>
      <Text variant="sectionLabel" color={colors.pro}>
        Evenpace Pro
      </Text>
      <IconButton icon={XIcon} label="Close" onPress={closeScreen} />
    </Row>
  );

  return (
    <ScreenFrame presentation="modal" header={header} bodyKey={title} footer={footer}>
      <Text variant="formTitle" role="heading">
        {title}
      </Text>
      {children}
    </ScreenFrame>
  );
}
