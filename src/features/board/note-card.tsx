import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FirstFew } from '@/components/first-few';
import { useDueMark } from '@/components/use-due-mark';
import { Card, Divider } from '@/design-system/card';
import { Icon } from '@/design-system/icon';
import { Inline } from '@/design-system/layout';
import { Pill } from '@/design-system/pill';
import { CheckRow } from '@/design-system/row';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { space } from '@/design-system/tokens';
import { withItemTicked } from '@/models/notes/board';
import type { Note } from '@/models/notes/note-schema';
import { distinctTags } from '@/models/notes/tags';
import { noteSaved } from '@/store/data-events';
import { useAppDispatch } from '@/store/hooks';

export function NoteCard({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const due = useDueMark(note);
  const { id, title, body, priority, checklist } = note;
  const marks = [
    ...(priority === 'normal'
      ? []
      : [
          {
            label: t(`board.mark.${priority}`),
            ...(priority === 'high' && ({ meaning: 'accent' } as const)),
          },
        ]),
    ...(due ? [due] : []),
    ...distinctTags(note.tags).map((tag) => ({ label: `#${tag}` })),
  ];

  return (
    <Card bare testID="note">
      <Tappable style={styles.text} onPress={() => router.push({ pathname: '/board/edit', params: { id } })}>
        <Inline>
          <Text variant="heading" grow>
            {title}
          </Text>
          <Icon glyph={ChevronRight} size={18} />
        </Inline>
        {!!body && (
          <Text color="secondary" numberOfLines={4}>
            {body}
          </Text>
        )}
        {marks.length > 0 && (
          <Inline wrap gap="xs" style={styles.marks}>
            {marks.map((mark) => (
              <Pill key={mark.label} {...mark} />
            ))}
          </Inline>
        )}
      </Tappable>
      {checklist.length > 0 && (
        <View style={styles.checklist}>
          <Divider />
          <FirstFew key={id} items={checklist} limit={5}>
            {(shown) =>
              shown.map(({ text, done }, position) => (
                <CheckRow
                  key={position}
                  title={text}
                  struck={done}
                  value={done}
                  onChange={(ticked) => dispatch(noteSaved(withItemTicked(note, position, ticked)))}
                />
              ))
            }
          </FirstFew>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.xs, padding: space.lg },
  marks: { marginTop: space.xs },
  checklist: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
