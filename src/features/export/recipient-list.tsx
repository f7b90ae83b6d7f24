import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/employees/avatar';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { RowGroup } from '@/design-system/card';
import { Icon } from '@/design-system/icon';
import { Column, Inline } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { useTextScale } from '@/design-system/text-scale';
import { space } from '@/design-system/tokens';
import { narrowedTo, type Roster } from '@/formats/export/roster';
import { rosterTotals } from '@/formats/export/roster-wording';
import type { Employee } from '@/models/employees/employee-schema';
import type { Exporter } from './use-export';

const NAME_ROOM = 140;

type Props = { roster: Roster; exporter: Exporter };

function RecipientRow({
  employee,
  roster,
  exporter: { sendFile, sendText },
}: Props & { employee: Employee }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const flexBasis = NAME_ROOM * useTextScale();
  const [isShared, setShared] = useState(false);
  const { id, name } = employee;
  const own = narrowedTo(roster, [id]);
  const tick = (isSent: boolean): void => setShared((was) => was || isSent);

  return (
    <Column gap="xs" style={styles.row}>
      <Inline wrap>
        <Inline style={[styles.person, { flexBasis }]}>
          {isShared ? (
            <View accessible role="img" aria-label={t('exporting.send.shared')} style={styles.tick}>
              <Icon glyph={Check} color="success" />
            </View>
          ) : (
            <Avatar employee={employee} small />
          )}
          <View style={styles.texts}>
            <Text variant="label">{name}</Text>
            <Text variant="caption" color="tertiary">
              {rosterTotals(wording, own)}
            </Text>
          </View>
        </Inline>
        <Inline wrap style={styles.buttons}>
          {sendText && (
            <Button
              kind="muted"
              compact
              label={t('exporting.send.textShort')}
              aria-label={t('exporting.send.textTo', { name })}
              onPress={() => sendText(own).then(tick)}
            />
          )}
          <Button
            kind="secondary"
            compact
            glyph={Send}
            label={t('exporting.send.fileShort')}
            aria-label={t('exporting.send.fileTo', { name })}
            onPress={() => sendFile('shiftfile', own).then(tick)}
          />
        </Inline>
      </Inline>
      {own.leftOut.length > 0 && (
        <Text variant="caption" color="warning">
          {t('exporting.leftOut', { count: own.leftOut.length })}
        </Text>
      )}
    </Column>
  );
}

/** Ticks people off as the manager works down the list. */
export function RecipientList({ roster, exporter }: Props): ReactNode {
  return (
    <RowGroup>
      {roster.employees.map((employee) => (
        <RecipientRow key={employee.id} employee={employee} roster={roster} exporter={exporter} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  person: { flexGrow: 1, flexShrink: 1 },
  tick: { padding: space.xs },
  texts: { flex: 1 },
  buttons: { marginLeft: 'auto', maxWidth: '100%' },
});
