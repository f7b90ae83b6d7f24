import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { gestureGuard } from './gesture-guard';
import { feelChoice } from './haptics';

export type TappableProps = Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onLongPress'> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Also offered to screen readers as an action with this label. */
  longPress?: { label: string; onPress: () => void };
};

type KeyEvent = { key: string; preventDefault: () => void };

const CHOICE_ROLES = ['radio', 'checkbox', 'switch', 'tab'];

export function Tappable({
  role = 'button',
  style,
  onPress,
  longPress,
  disabled,
  ...props
}: TappableProps): ReactNode {
  const isChoice = CHOICE_ROLES.includes(role);
  const press = (): void => {
    if (!gestureGuard.allowsTap()) return;
    if (isChoice) feelChoice();
    onPress();
  };
  // In a browser, Pressable answers the space bar only for buttons.
  const pressOnSpace = (event: KeyEvent): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onPointerDown={gestureGuard.touchBegan}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(isChoice && { onKeyDown: pressOnSpace })}
      {...(longPress && {
        onLongPress: longPress.onPress,
        accessibilityActions: [{ name: 'longpress', label: longPress.label }],
        onAccessibilityAction: longPress.onPress,
      })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
