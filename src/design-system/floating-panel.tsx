import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay, type OverlayProps } from './overlay';
import { RiseIn } from './rise-in';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';

/** What sheets and dialogs share: a scrim, and a card that floats clear of the edges and the keyboard. */
export function FloatingPanel({
  children,
  centered,
  testID,
  ...overlay
}: OverlayProps & { centered?: boolean; testID?: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + space.md, marginBottom: Math.max(insets.bottom, space.md) };
  return (
    <Overlay {...overlay}>
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Or a browser would follow the touch with a click on whatever the scrim covered.
          event.preventDefault();
          overlay.onDismiss();
        }}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, centered && styles.centered]}>
        <RiseIn testID={testID} onAccessibilityEscape={overlay.onDismiss} style={[styles.panel, margins]}>
          {children}
        </RiseIn>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: size.content,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
