import { createContext, useContext, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../theme';
import { ToastOutlet } from './ToastOutlet';

/** Keeps the focused field and its error clear of the footer, which sits on top of the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 130;

/** The content padding of a screen, for one that brings its own virtualized list. */
export const screenContentStyle = {
  flexGrow: 1,
  gap: space.gap,
  paddingHorizontal: space.screen,
  paddingBottom: space.card,
};

const FormScrollContext = createContext(null);

/** Returns a function that scrolls the enclosing form body to a view within it. */
export function useScrollToView() {
  const scrollRef = useContext(FormScrollContext);
  return function scrollToView(view) {
    const scrollView = scrollRef.current;
    view.measureLayout(scrollView.getInnerViewRef(), (_x, y) => scrollView.scrollTo({ y }));
  };
}

function ScreenBody({ body, children }) {
  const scrollRef = useRef(null);
  if (body === 'custom') return children;
  if (body === 'scroll') {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={screenContentStyle}>
        {children}
      </ScrollView>
    );
  }
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      tabIndex={0}
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.formContent}
    >
      <FormScrollContext value={scrollRef}>{children}</FormScrollContext>
    </KeyboardAwareScrollView>
  );
}

function AboveKeyboard({ isEnabled, bottomInset, ...viewProps }) {
  return isEnabled ? (
    <KeyboardStickyView offset={{ opened: bottomInset }} {...viewProps} />
  ) : (
    <View {...viewProps} />
  );
}

/**
 * Safe areas, a fixed `header` and `footer`, the body between them, and toasts.
 *
 * @param {object} props
 * @param {'tab' | 'card' | 'modal'} [props.presentation] How the navigator presents the screen.
 * @param {'scroll' | 'form' | 'custom'} [props.body] `form` avoids the keyboard. `custom` does not scroll.
 * @param {string | number} [props.bodyKey] When it changes, the body starts again from the top.
 */
export function ScreenFrame({ presentation = 'card', body = 'scroll', header, bodyKey, footer, children }) {
  const insets = useSafeAreaInsets();
  // An iOS modal starts below the status bar, and the tab bar covers the bottom inset.
  const topInset = presentation === 'modal' && Platform.OS === 'ios' ? space.small : insets.top;
  const bottomInset = presentation === 'tab' ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: topInset, paddingBottom: bottomInset }]}>
      {header && <View style={styles.header}>{header}</View>}
      <View style={styles.body}>
        <ScreenBody key={bodyKey} body={body}>
          {children}
        </ScreenBody>
        <AboveKeyboard isEnabled={body === 'form'} bottomInset={bottomInset} style={styles.toast}>
          <ToastOutlet />
        </AboveKeyboard>
      </View>
      {footer && (
        <AboveKeyboard isEnabled={body === 'form'} bottomInset={bottomInset} style={styles.footer}>
          {footer}
        </AboveKeyboard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: space.screen, paddingTop: space.small, paddingBottom: space.gap },
  body: { flex: 1 },
  toast: { position: 'absolute', left: space.screen, right: space.screen, bottom: space.small },
  formContent: { ...screenContentStyle, gap: space.card },
  footer: {
    gap: space.small,
    paddingHorizontal: space.screen,
    paddingVertical: space.gap,
    backgroundColor: colors.background,
  },
});
