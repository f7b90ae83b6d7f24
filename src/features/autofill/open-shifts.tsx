import { useState, type ReactNode } from 'react';
import { ShiftIcon } from '@/components/shift-icon';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { Card, Divider } from '@/design-system/card';
import { Column } from '@/design-system/layout';
import { Pill } from '@/design-system/pill';
import { Row } from '@/design-system/row';
import { Text } from '@/design-system/text';
import type { OpenShift } from '@/models/autofill/proposal';
import { lookOfTemplate } from '@/models/day-plan';
import { groupBy } from '@/models/lists';
import { capitalised } from '@/models/locale/formatters';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;
const MAX_LISTED_NAMES = 8;

function ConflictList({ conflicts }: Pick<OpenShift, 'conflicts'>): ReactNode {
  const { t } = useWording();
  return [...groupBy(conflicts, ({ conflict }) => conflict)].map(([conflict, entries]) => (
    <Text key={conflict} variant="caption" color="tertiary">
      <Text variant="captionBold" color="secondary">
        {t(`autofill.conflict.${conflict}`)}
      </Text>
      {' · '}
      {entries.length > MAX_LISTED_NAMES
        ? t('common.people', { count: entries.length })
        : entries.map(({ employee }) => employee.name).join(', ')}
    </Text>
  ));
}

export function OpenShifts({ openShifts }: { openShifts: OpenShift[] }): ReactNode {
  const { t, format } = useWording();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Card title={t('autofill.whyOpen')} testID="open-shifts">
      {openShifts.slice(0, rowCount).map(({ date, template, missing, conflicts }) => (
        <Column key={date + template.id} gap="xs" accessible>
          <Divider />
          <Row
            compact
            leading={<ShiftIcon look={lookOfTemplate(template)} small />}
            title={template.name}
            caption={capitalised(format.date(date, 'short'))}
            trailing={<Pill label={format.number(-missing)} meaning="danger" />}
          />
          <ConflictList conflicts={conflicts} />
        </Column>
      ))}
      {openShifts.length > rowCount && (
        <Button
          label={t('common.showMore')}
          kind="muted"
          compact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
