import { useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { createSignal, useSignal } from './signal';

export type OverlayProps = { label: string; onDismiss: () => void; children: ReactNode };

// Layers in the app's own view, because iOS cannot present one Modal while a sibling is showing.
const layers = createSignal(new Map<string, Omit<OverlayProps, 'onDismiss'>>());

/** Draws its children over the whole app, outside their route. Back dismisses the topmost. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  const id = useId();
  const dismiss = useEffectEvent(onDismiss);

  useLayoutEffect(
    () => layers.set(new Map(layers.get()).set(id, { label, children })),
    [id, label, children],
  );
  useLayoutEffect(() => () => layers.set(new Map([...layers.get()].filter(([other]) => other !== id))), [id]);

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, []);

  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return null;
}

export type OverlayHostProps = { children: ReactNode; topmost: ReactNode };

export function OverlayHost({ children, topmost }: OverlayHostProps): ReactNode {
  const open = [...useSignal(layers)];
  return (
    <>
      <View style={styles.app} aria-hidden={open.length > 0} collapsable={false}>
        {children}
      </View>
      {open.map(([id, layer], index) => (
        <View
          key={id}
          role="dialog"
          aria-label={layer.label}
          accessibilityViewIsModal={index === open.length - 1}
          aria-hidden={index < open.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {layer.children}
        </View>
      ))}
      {topmost}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
