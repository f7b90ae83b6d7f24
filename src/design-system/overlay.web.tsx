import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { OverlayHostProps, OverlayProps } from './overlay';
import { createSignal, useSignal } from './signal';

const openOverlayIds = createSignal<string[]>([]);

/** The browser's Modal stacks, traps the focus and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  const id = useId();
  const isCovered = useSignal(openOverlayIds).slice(0, -1).includes(id);

  useLayoutEffect(() => {
    openOverlayIds.set([...openOverlayIds.get(), id]);
    return () => openOverlayIds.set(openOverlayIds.get().filter((otherId) => otherId !== id));
  }, [id]);

  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered || undefined} onRequestClose={onDismiss}>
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
