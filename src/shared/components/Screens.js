import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '../hooks/useCloseScreen';
import { sizes, space } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

function TitleBar({ title, titleVariant, eyebrow, leading, actions }) {
  return (
    <Row gap={space.gap} style={styles.titleBar}>
      {leading}
      <View style={styles.title}>
        {eyebrow && (
          <Text variant="sectionLabel" maxFontSizeMultiplier={1.3}>
            {eyebrow}
          </Text>
        )}
        <Text variant={titleVariant} role="heading" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {actions}
    </Row>
  );
}

/** The root screen of a tab, with a large title. */
export function TabScreen({ title, eyebrow, actions, ...frameProps }) {
  const header = <TitleBar title={title} titleVariant="screenTitle" eyebrow={eyebrow} actions={actions} />;
  return <ScreenFrame presentation="tab" header={header} {...frameProps} />;
}

/** A pushed screen, with a back button. */
export function DetailScreen({ title, actions, ...frameProps }) {
  const closeScreen = useCloseScreen();
  const backButton = <IconButton icon={ChevronLeftIcon} label="Back" onPress={closeScreen} />;
  const header = <TitleBar title={title} titleVariant="formTitle" leading={backButton} actions={actions} />;
  return <ScreenFrame header={header} {...frameProps} />;
}

/** A screen whose route has `isModal`, with a close button. */
export function ModalScreen({ title, eyebrow, ...frameProps }) {
  const closeScreen = useCloseScreen();
  const closeButton = <IconButton icon={XIcon} label="Close" onPress={closeScreen} />;
  const header = <TitleBar title={title} titleVariant="formTitle" eyebrow={eyebrow} actions={closeButton} />;
  return <ScreenFrame presentation="modal" header={header} {...frameProps} />;
}

const styles = StyleSheet.create({
  titleBar: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
});
