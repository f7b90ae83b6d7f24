import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkRow } from '@/components/link-row';
import { PushedScreen } from '@/components/screen';
import { useWording } from '@/components/use-wording';
import { RowGroup, Section } from '@/design-system/card';
import { dotted } from '@/models/locale/formatters';
import { PRESET_NAMES } from '@/models/rotations/presets';
import { useAppSelector } from '@/store/hooks';
import { selectTemplates } from '@/store/selectors';
import { CycleStrip } from './cycle-strip';
import { usePresetKits } from './use-preset-kits';

export default function PresetsScreen(): ReactNode {
  const { t } = useWording();
  const { employee } = useLocalSearchParams<{ employee?: string }>();
  const ownTemplates = useAppSelector(selectTemplates);
  const kitOf = usePresetKits();

  return (
    <PushedScreen title={t('calendar.chooseRotation')}>
      <RowGroup>
        <LinkRow
          href={{ pathname: '/patterns/rotation', params: { employee } }}
          glyph={Pencil}
          title={t('rotations.buildOwn')}
          caption={t('rotations.tapInOrder')}
        />
      </RowGroup>
      <Section title={t('rotations.common')}>
        <RowGroup>
          {PRESET_NAMES.map((preset) => {
            const { rotation, newTemplates } = kitOf(preset);
            const templates = [...ownTemplates, ...newTemplates];
            const worked = templates.filter(({ id, isRest }) => !isRest && rotation.days.includes(id));
            return (
              <View key={preset}>
                <LinkRow
                  href={{ pathname: '/patterns/rotation', params: { preset, employee } }}
                  title={rotation.name}
                  caption={dotted(
                    t('common.days', { count: rotation.days.length }),
                    worked.map(({ name }) => name).join(', '),
                  )}
                />
                <CycleStrip days={rotation.days} templates={templates} />
              </View>
            );
          })}
        </RowGroup>
      </Section>
    </PushedScreen>
  );
}
