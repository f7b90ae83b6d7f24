import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from './announce';
import { Button, type Action } from './button';
import { Icon } from './icon';
import { Column, Inline, SideBySide } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space, type Meaning } from './tokens';

const GLYPHS = { accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

type Props = { meaning: Meaning; message: string; caption?: string; actions?: Action[]; testID?: string };

export function Banner({ meaning, message, caption, actions = [], testID }: Props): ReactNode {
  const backgroundColor = useColors()[`${meaning}Soft`];
  useAnnouncement(meaning === 'danger' ? message : undefined);
  return (
    <Column style={[styles.banner, { backgroundColor }]}>
      <Inline gap="md">
        <Icon glyph={GLYPHS[meaning]} color={meaning} size={20} />
        <Column
          gap="xxs"
          grow
          role={meaning === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          testID={testID}
        >
          <Text variant="captionBold" color={meaning}>
            {message}
          </Text>
          {!!caption && <Text variant="caption">{caption}</Text>}
        </Column>
      </Inline>
      {actions.length > 0 && (
        <SideBySide minWidth={140}>
          {actions.map((action) => (
            <Button key={action.label} {...action} kind="secondary" compact />
          ))}
        </SideBySide>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: space.md, borderRadius: radius.md },
});
