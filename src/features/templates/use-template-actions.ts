import { useTranslation } from 'react-i18next';
import { useCommit } from '@/components/use-commit';
import { ask } from '@/design-system/dialog';
import { retimeFutureShifts, shiftsOfTemplate } from '@/models/templates/template-changes';
import type { ShiftTemplate } from '@/models/templates/template-schema';
import { changesApplied, templateDeleted, templatesSaved } from '@/store/data-events';
import { useAppSelector, usePorts } from '@/store/hooks';
import { linkCustomShifts } from './link-custom-shifts';

type TemplateActions = {
  save: (template: ShiftTemplate, original: ShiftTemplate | undefined) => Promise<void>;
  remove: (template: ShiftTemplate) => Promise<void>;
};

/** Each asks what should become of the template's shifts, where it has any. */
export function useTemplateActions(onDone: () => void): TemplateActions {
  const { t } = useTranslation();
  const { now } = usePorts();
  const commit = useCommit();
  const shifts = useAppSelector((state) => state.data.shifts);

  return {
    async save(template, original) {
      const changes = original
        ? retimeFutureShifts(shifts, original, template, now())
        : linkCustomShifts(shifts, template);
      const count = changes.add.length;
      const updatesShifts =
        count > 0 &&
        (await ask({
          title: t(original ? 'templates.retimeTitle' : 'templates.linkTitle'),
          message: t(original ? 'templates.retime' : 'templates.link', { count }),
          answers: [
            { value: true, label: t(original ? 'templates.retimeConfirm' : 'templates.linkConfirm') },
            { value: false, label: t('templates.templateOnly'), kind: 'secondary' },
          ],
        }));
      if (updatesShifts === undefined) return;
      onDone();
      commit(updatesShifts ? changesApplied(changes) : templatesSaved([template]), t('templates.saved'));
    },

    async remove({ id, name }) {
      const count = shiftsOfTemplate(shifts, id).length;
      const keepShifts =
        count > 0 &&
        (await ask({
          title: t('templates.deleteTitle', { name }),
          message: t('templates.inUse', { count }),
          answers: [
            { value: true, label: t('templates.keepShifts') },
            { value: false, label: t('templates.deleteShifts'), kind: 'danger' },
          ],
        }));
      if (keepShifts === undefined) return;
      onDone();
      commit(templateDeleted({ templateId: id, keepShifts }), t('templates.deleted'));
    },
  };
}
