import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/design-system/button';
import { Section } from '@/design-system/card';
import { Icon } from '@/design-system/icon';
import { Column, Inline } from '@/design-system/layout';
import { Tappable } from '@/design-system/tappable';
import { TextField } from '@/design-system/text-field';
import { size } from '@/design-system/tokens';
import type { DraftItem } from '@/models/notes/note-draft';

type Props = { items: readonly DraftItem[]; onChange: (items: DraftItem[]) => void };

export function ChecklistField({ items, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [newestKey, setNewestKey] = useState<number>();

  const replace = (changed: DraftItem): void =>
    onChange(items.map((item) => (item.key === changed.key ? changed : item)));
  const insertAt = (position: number): void => {
    const key = Math.max(-1, ...items.map((item) => item.key)) + 1;
    setNewestKey(key);
    onChange([...items.slice(0, position), { key, text: '', done: false }, ...items.slice(position)]);
  };

  return (
    <Section title={t('board.checklist')}>
      {items.map((item, position) => {
        const label = t('board.item', { number: position + 1 });
        return (
          <Inline key={item.key} gap="xxs">
            <Tappable
              role="checkbox"
              aria-checked={item.done}
              aria-label={item.text.trim() || label}
              style={styles.tick}
              onPress={() => replace({ ...item, done: !item.done })}
            >
              <Icon
                glyph={item.done ? SquareCheck : Square}
                size={26}
                color={item.done ? 'accent' : 'tertiary'}
              />
            </Tappable>
            <Column grow>
              <TextField
                label={label}
                autoFocus={item.key === newestKey}
                enterKeyHint="next"
                submitBehavior="submit"
                value={item.text}
                onChange={(text) => replace({ ...item, text })}
                onSubmitEditing={() => item.text.trim() && insertAt(position + 1)}
              />
            </Column>
            <IconButton
              glyph={X}
              kind="plain"
              label={t('board.removeItem', { number: position + 1 })}
              onPress={() => onChange(items.filter((other) => other !== item))}
            />
          </Inline>
        );
      })}
      <Button
        glyph={Plus}
        label={t('board.addItem')}
        kind="muted"
        compact
        onPress={() => insertAt(items.length)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  tick: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});
