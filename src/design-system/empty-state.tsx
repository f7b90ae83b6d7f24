import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './button';
import { Card } from './card';
import { IconTile, type Glyph } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { space } from './tokens';

type Props = { glyph: Glyph; message: string; actions?: Action[] };

/** The first action is the one that fills the emptiness. */
export function EmptyState({ glyph, message, actions = [] }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <IconTile glyph={glyph} color="accent" fill={useColors().accentSoft} />
      </View>
      <Text color="secondary" centered>
        {message}
      </Text>
      {actions.map((action, index) => (
        <Button key={action.label} {...action} kind={index === 0 ? 'primary' : 'secondary'} compact />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xl }, icon: { alignItems: 'center' } });
