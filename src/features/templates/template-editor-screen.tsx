import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorField, SwatchField } from '@/components/fields/swatch-fields';
import { confirmIfWholeDay, WorkTimeFields } from '@/components/fields/work-time-fields';
import { GLYPHS } from '@/components/glyphs';
import { PushedScreen } from '@/components/screen';
import { ShiftIcon } from '@/components/shift-icon';
import { useDraft } from '@/components/use-draft';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { Button, IconButton } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { Icon } from '@/design-system/icon';
import { Column, Inline } from '@/design-system/layout';
import { SwitchRow } from '@/design-system/row';
import { TextField } from '@/design-system/text-field';
import { findById } from '@/models/lists';
import { nextColor } from '@/models/palette';
import { hasSameTimes } from '@/models/shifts/shift-time';
import { readTypedTimes, toTypedTimes } from '@/models/shifts/typed-times';
import { stockTemplate } from '@/models/templates/stock-templates';
import {
  findTemplateByName,
  iconOf,
  isTemplateName,
  TEMPLATE_ICONS,
  TEMPLATE_NAME_LENGTH,
} from '@/models/templates/template';
import { useAppSelector, usePorts } from '@/store/hooks';
import { selectTemplates } from '@/store/selectors';
import { useTemplateActions } from './use-template-actions';

export default function TemplateEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { newId } = usePorts();
  const templates = useAppSelector(selectTemplates);
  const original = findById(templates, useLocalSearchParams<{ id?: string }>().id);
  const [wasSubmitted, setSubmitted] = useState(false);
  const { draft, change, hasChanges } = useDraft(() => {
    const template = original ?? { ...stockTemplate('office', newId(), ''), colorHex: nextColor(templates) };
    return { ...template, ...toTypedTimes(template), icon: iconOf(template) };
  });
  const actions = useTemplateActions(useLeaveGuard(hasChanges));

  // Files find templates by name, so no two may share one.
  const isTaken = !!findTemplateByName(
    templates.filter(({ id }) => id !== draft.id),
    draft.name,
  );
  const lengthError = isTemplateName(draft.name)
    ? undefined
    : t('common.lengthBetween', { max: TEMPLATE_NAME_LENGTH });
  const nameError = lengthError ?? (isTaken ? t('templates.nameTaken') : undefined);

  async function save(): Promise<void> {
    setSubmitted(true);
    const times = readTypedTimes(draft);
    if (nameError || !times.ok) return;
    const { typedBreak: _, ...fields } = draft;
    const template = { ...fields, ...times.value, name: draft.name.trim() };
    const keepsTimes = original !== undefined && hasSameTimes(original, template);
    if (keepsTimes || (await confirmIfWholeDay(t, template))) await actions.save(template, original);
  }

  return (
    <PushedScreen
      title={t(original ? 'shift.template' : 'templates.new')}
      actions={
        original && (
          <IconButton
            glyph={Trash}
            kind="danger"
            label={t('common.delete')}
            onPress={() => actions.remove(original)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Card>
        <Inline gap="md">
          <ShiftIcon look={draft} />
          <Column grow>
            <TextField
              label={t('common.name')}
              value={draft.name}
              error={wasSubmitted || draft.name ? nameError : undefined}
              onChange={(name) => change({ name })}
            />
          </Column>
        </Inline>
        <SwitchRow
          compact
          title={t('templates.isRest')}
          caption={t('templates.restCaption')}
          value={draft.isRest}
          onChange={(isRest) => change({ isRest })}
        />
        {!draft.isRest && <WorkTimeFields value={draft} onChange={change} />}
      </Card>
      <Card>
        <ColorField value={draft.colorHex} onChange={(colorHex) => change({ colorHex })} />
        <SwatchField
          label={t('templates.icon')}
          options={TEMPLATE_ICONS.map((value) => ({ value, label: t(`templates.icons.${value}`) }))}
          value={draft.icon}
          onChange={(icon) => change({ icon })}
          draw={(icon) => <Icon glyph={GLYPHS[icon]} />}
        />
      </Card>
    </PushedScreen>
  );
}
