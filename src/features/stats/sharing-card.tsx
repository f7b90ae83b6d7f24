import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '@/components/use-wording';
import { Card } from '@/design-system/card';
import { Column, Inline } from '@/design-system/layout';
import { useLargeText } from '@/design-system/room';
import { Row } from '@/design-system/row';
import { Text } from '@/design-system/text';
import { UNSOCIAL_DAYS, type Workload } from '@/models/figures/workload';
import { dotted } from '@/models/locale/formatters';

/** How nights, weekend days and holidays are shared out. */
export function SharingCard({ team }: { team: readonly Workload[] }): ReactNode {
  const { t, format } = useWording();
  const largeText = useLargeText();
  if (!team.some((person) => UNSOCIAL_DAYS.some((kind) => person[kind] > 0))) return null;
  const inWords = (person: Workload): string =>
    dotted(
      ...UNSOCIAL_DAYS.map((kind) => `${t(`stats.unsocial.${kind}`)}\u00a0${format.number(person[kind])}`),
    );

  return (
    <Card title={t('stats.sharing')}>
      {largeText ? (
        team.map((person) => (
          <Row key={person.employee.id} compact title={person.employee.name} caption={inWords(person)} />
        ))
      ) : (
        <>
          <Inline gap="xxs" aria-hidden style={styles.header}>
            {UNSOCIAL_DAYS.map((kind) => (
              <Text key={kind} variant="cell" color="tertiary" style={styles.count}>
                {t(`stats.unsocial.${kind}`)}
              </Text>
            ))}
          </Inline>
          <Column role="list">
            {team.map((person) => (
              <Inline
                key={person.employee.id}
                gap="xxs"
                role="listitem"
                accessible
                aria-label={dotted(person.employee.name, inWords(person))}
              >
                <Text variant="label" grow style={styles.name}>
                  {person.employee.name}
                </Text>
                {UNSOCIAL_DAYS.map((kind) => (
                  <Text
                    key={kind}
                    variant="label"
                    color={person[kind] > 0 ? 'text' : 'tertiary'}
                    style={styles.count}
                  >
                    {format.number(person[kind])}
                  </Text>
                ))}
              </Inline>
            ))}
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end' },
  name: { minWidth: 0 },
  count: { width: '22%', textAlign: 'right' },
});
