import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Translate } from '@/content/catalogue';
import { Button, type ButtonKind } from './button';
import { FloatingPanel } from './floating-panel';
import { Column } from './layout';
import { createSignal, useSignal } from './signal';
import { Text } from './text';
import { space } from './tokens';

type Answer<Value> = { value: Value; label: string; kind?: ButtonKind; testID?: string };
type Wording = { title: string; message?: string; cancelLabel?: string };
type OpenQuestion = Wording & { answers: readonly Answer<unknown>[]; settle: (index?: number) => void };

const openQuestion = createSignal<OpenQuestion | undefined>(undefined);

/** Resolves with the chosen answer's value, or with nothing when the user cancels. */
export function ask<const Value>(
  question: Wording & { answers: readonly Answer<Value>[] },
): Promise<Value | undefined> {
  openQuestion.get()?.settle();
  return new Promise((resolve) => {
    const settle = (index = -1): void => {
      openQuestion.set(undefined);
      resolve(question.answers[index]?.value);
    };
    openQuestion.set({ ...question, settle });
  });
}

export async function confirm({
  label,
  kind,
  testID,
  ...wording
}: Wording & Omit<Answer<true>, 'value'>): Promise<boolean> {
  return (await ask({ ...wording, answers: [{ value: true, label, kind, testID }] })) ?? false;
}

export function confirmDiscard(t: Translate): Promise<boolean> {
  return confirm({
    title: t('common.discardTitle'),
    label: t('common.discard'),
    kind: 'danger',
    cancelLabel: t('common.keepEditing'),
  });
}

export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const question = useSignal(openQuestion);
  if (!question) return null;
  const { title, message, answers, cancelLabel, settle } = question;
  return (
    <FloatingPanel centered label={title} onDismiss={() => settle()}>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading" centered>
          {title}
        </Text>
        {!!message && (
          <Text color="secondary" centered>
            {message}
          </Text>
        )}
        <Column gap="sm" style={styles.answers}>
          {answers.map(({ label, kind, testID }, index) => (
            <Button key={label} label={label} kind={kind} testID={testID} onPress={() => settle(index)} />
          ))}
          <Button label={cancelLabel ?? t('common.cancel')} kind="muted" onPress={() => settle()} />
        </Column>
      </ScrollView>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { gap: space.sm, padding: space.lg, paddingTop: space.xl },
  answers: { marginTop: space.md },
});
