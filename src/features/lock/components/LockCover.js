import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark, Button, Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';

import { LockContext } from '../LockContext';

export function LockCover() {
  const { isLocked, unlockApp } = useContext(LockContext);
  return (
    <View style={styles.cover}>
      <BrandMark size={112} />
      {isLocked && (
        <>
          <Text variant="formTitle" role="heading" align="center">
            Evenpace is locked
          </Text>
          <Button icon={LockOpenIcon} label="Unlock" onPress={unlockApp} style={styles.button} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.section,
    padding: space.screen,
    backgroundColor: colors.background,
  },
  button: { minWidth: 200 },
});
