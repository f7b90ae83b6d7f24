import { useTranslation } from 'react-i18next';
import { kitFromPreset, type PresetName } from '@/models/rotations/presets';
import type { RotationKit } from '@/models/rotations/rotation';
import { useAppSelector, usePorts } from '@/store/hooks';
import { selectTemplates } from '@/store/selectors';

/** Makes a preset's rotation in the user's language, from the user's templates. */
export function usePresetKits(): (preset: PresetName) => RotationKit {
  const { t } = useTranslation();
  const { newId } = usePorts();
  const templates = useAppSelector(selectTemplates);
  return (preset) =>
    kitFromPreset(
      preset,
      templates,
      { rotation: t(`rotations.presets.${preset}`), template: (kind) => t(`templates.stock.${kind}`) },
      newId,
    );
}
