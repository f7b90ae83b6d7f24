import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/design-system/empty-state';
import { Text } from '@/design-system/text';
import { size, space } from '@/design-system/tokens';

/** A whole screen that says why there is nothing else to show, and what to do. */
export function NoticeScreen({
  title,
  ...notice
}: { title: string } & ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      <EmptyState {...notice} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
});
