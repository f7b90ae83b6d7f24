import { memo, type FunctionComponent, type ReactNode } from 'react';
import { Tappable, type TappableProps } from '@/design-system/tappable';

/** An edit then redraws only the cells whose content it changed. Handlers are not compared, so they must keep their identity. */
export function memoByContent<CellProps extends object>(
  Cell: FunctionComponent<CellProps>,
): FunctionComponent<CellProps> {
  return memo(Cell, (before, after) => JSON.stringify(before) === JSON.stringify(after));
}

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
