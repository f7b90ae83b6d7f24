import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { OverlayHostProps, OverlayProps } from './overlay';

/** The browser's Modal stacks, traps the focus and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

export function OverlayHost({ children, topmost }: OverlayHostProps): ReactNode {
  return (
    <View role="main" style={styles.app}>
      {children}
      {topmost}
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
