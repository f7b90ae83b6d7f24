import type { ReactNode } from 'react';
import { Banner } from '@/design-system/banner';
import { Card, Divider } from '@/design-system/card';
import { Column, SideBySide } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { applyChanges, type ChangeSet } from '@/models/changes/change-set';
import { changesShifts, countChanges } from '@/models/changes/change-summary';
import { findById, type Identified } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import { useData } from '@/store/hooks';
import { useWording } from '../use-wording';
import { ChangedDays } from './changed-days';

type Named = Identified & { name: string };

const namesOfNew = (present: Named[], saved: Named[] = []): string =>
  saved
    .filter(({ id }) => !findById(present, id))
    .map(({ name }) => name)
    .join(', ');

/** The one preview for patterns, rotations, copies, imports and auto-fill. */
export function ChangePreview({ changes }: { changes: ChangeSet }): ReactNode {
  const { t, format } = useWording();
  const data = useData();
  const counts = countChanges(data, changes);
  const [newTemplates, newPeople] = [
    namesOfNew(data.templates, changes.templates),
    namesOfNew(data.employees, changes.employees),
  ];
  const figures = [
    { name: 'added', count: counts.work, color: 'success' },
    {
      name: changes.add.length > 0 || counts.removed === 0 ? 'replaced' : 'removed',
      count: counts.removed,
      color: 'danger',
    },
    { name: 'skipped', count: counts.skipped, color: 'text' },
  ] as const;
  const facts = [
    dotted(
      counts.work > 0 && format.hours(counts.minutes),
      counts.rest > 0 && t('preview.restDays', { count: counts.rest }),
    ),
    changes.timeOff?.length ? t('preview.timeOff', { count: changes.timeOff.length }) : '',
    newTemplates && t('preview.newTemplates', { names: newTemplates }),
    newPeople && t('preview.newPeople', { names: newPeople }),
  ].filter(Boolean);

  return (
    <Card title={t('preview.title')} testID="preview">
      <SideBySide minWidth={60}>
        {figures.map(({ name, count, color }) => (
          <Column key={name} gap="xxs" accessible>
            <Text variant="title" color={count > 0 ? color : 'tertiary'} testID={`preview-${name}`}>
              {format.number(count)}
            </Text>
            <Text variant="caption" color="tertiary">
              {t(`preview.${name}`)}
            </Text>
          </Column>
        ))}
      </SideBySide>
      {facts.length > 0 && (
        <Text variant="caption" color="secondary">
          {facts.join('\n')}
        </Text>
      )}
      {counts.onLeave > 0 && (
        <Banner meaning="accent" message={t('preview.onLeave', { count: counts.onLeave })} />
      )}
      {changesShifts(changes) && (
        <>
          <Divider />
          <ChangedDays changes={changes} records={applyChanges(data, { ...changes, add: [], remove: [] })} />
        </>
      )}
    </Card>
  );
}
