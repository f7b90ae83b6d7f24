import type { ReactNode } from 'react';
import { Icon, type Glyph } from '@/design-system/icon';
import { Inline } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import type { ColorRole } from '@/design-system/tokens';

type Props = { glyph: Glyph; text: string; color?: ColorRole };

export function FactLine({ glyph, text, color = 'secondary' }: Props): ReactNode {
  return (
    <Inline>
      <Icon glyph={glyph} size={16} color={color} />
      <Text variant="caption" color={color} grow>
        {text}
      </Text>
    </Inline>
  );
}
