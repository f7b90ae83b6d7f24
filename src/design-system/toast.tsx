import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type Action } from './button';
import { RiseIn } from './rise-in';
import { createSignal, useSignal } from './signal';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';

type Toast = { message: string; action?: Action };

const SHOWN_MS = { plain: 4000, withAction: 8000 };

const current = createSignal<Toast | undefined>(undefined);

/** Returns a function that takes this toast away, if it is still the one showing. */
export function showToast(message: string, action?: Action): () => void {
  const toast = { message, action };
  current.set(toast);
  return () => void (current.get() === toast && hideToast());
}

export const hideToast = (): void => current.set(undefined);

/** Takes up a toast's height while one with an action is showing, so that the controls above stay uncovered. */
export function ToastSpacer(): ReactNode {
  const styles = useStyles();
  return useSignal(current)?.action ? <View style={styles.spacer} /> : null;
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toast = useSignal(current);
  const bottom = Math.max(useSafeAreaInsets().bottom, space.md) + size.row + space.xs;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.stage, { bottom }]}>
      {toast && (
        <RiseIn style={styles.toast}>
          <View style={styles.message}>
            <Text variant="captionBold">{toast.message}</Text>
          </View>
          {toast.action && <Button {...toast.action} kind="link" compact />}
        </RiseIn>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.content - 2 * space.md,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.selected,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  spacer: { height: size.target },
  message: {
    flex: 1,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
}));
