import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockContext } from '../LockContext';

/** Shows `cover` over `children` while the app is covered. They stay mounted, so a form keeps its text. */
export function CoveredContent({ cover, children }) {
  const { isCovered } = useContext(LockContext);
  // A collapsable view is flattened until aria-hidden is set, which would reparent its native children.
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && cover}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
