import type { ReactNode } from 'react';
import { badgeColors } from '@/design-system/badge-colors';
import { IconTile } from '@/design-system/icon';
import { useScheme } from '@/design-system/theme';
import type { ShiftLook } from '@/models/day-plan';
import { GLYPHS } from './glyphs';

export function ShiftIcon({ look, small }: { look: ShiftLook; small?: boolean }): ReactNode {
  const scheme = useScheme();
  const colors = look.isRest ? undefined : badgeColors(look.colorHex, scheme);
  return <IconTile glyph={GLYPHS[look.icon]} color="tertiary" small={small} {...colors} />;
}
