import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TemplateTile, TileGrid } from '@/components/template-tiles';
import { IconButton } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { Inline } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { TextField } from '@/design-system/text-field';
import { lookOfTemplate } from '@/models/day-plan';
import { CYCLE_NAME_LENGTH } from '@/models/patterns/cycle';
import { ROTATION_LENGTH } from '@/models/rotations/rotation';
import type { Rotation } from '@/models/rotations/rotation-schema';
import type { ShiftTemplate } from '@/models/templates/template-schema';

type Props = {
  rotation: Rotation;
  templates: ShiftTemplate[];
  onChange: (changed: Partial<Rotation>) => void;
};

export function CycleBuilder({ rotation: { name, days }, templates, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  // A preset's crew offsets fit only its own cycle.
  const setDays = (changed: Rotation['days']): void => onChange({ days: changed, crewOffsets: undefined });

  return (
    <Card title={t('rotations.tapInOrder')}>
      <TileGrid role="group" label={t('screens.templates')}>
        {templates.map((template) => (
          <TemplateTile
            key={template.id}
            look={lookOfTemplate(template)}
            disabled={days.length >= ROTATION_LENGTH.max}
            onPress={() => setDays([...days, template.id])}
          />
        ))}
      </TileGrid>
      <Inline>
        <Text variant="caption" color="tertiary" aria-live="polite" grow>
          {t('rotations.lengthSoFar', { days: t('common.days', { count: days.length }), ...ROTATION_LENGTH })}
        </Text>
        <IconButton
          glyph={Delete}
          label={t('rotations.removeLast')}
          disabled={days.length === 0}
          onPress={() => setDays(days.slice(0, -1))}
        />
      </Inline>
      <TextField
        label={t('common.name')}
        placeholder={t('rotations.myRotation')}
        maxLength={CYCLE_NAME_LENGTH}
        value={name}
        onChange={(typed) => onChange({ name: typed })}
      />
    </Card>
  );
}
