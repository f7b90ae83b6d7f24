import type { ReactNode } from 'react';
import { Tappable, type TappableProps } from '@/design-system/tappable';

type Props = Omit<TappableProps, 'longPress'> & { holdLabel: string; onHold: () => void };

/** The grid around it detects a long press by finger. This offers the same action to screen readers. */
export function GridCell({ holdLabel, onHold, ...props }: Props): ReactNode {
  return (
    <Tappable
      accessibilityActions={[{ name: 'longpress', label: holdLabel }]}
      onAccessibilityAction={onHold}
      {...props}
    />
  );
}
