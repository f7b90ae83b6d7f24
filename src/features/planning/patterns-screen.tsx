import { router, useLocalSearchParams } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkRow } from '@/components/link-row';
import { PushedScreen } from '@/components/screen';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { RowGroup } from '@/design-system/card';
import { EmptyState } from '@/design-system/empty-state';
import { SideBySide } from '@/design-system/layout';
import { dotted } from '@/models/locale/formatters';
import { activeFollowers, plannedUntil } from '@/models/rotations/rotation';
import { useData } from '@/store/hooks';
import { CycleStrip } from './cycle-strip';

export default function PatternsScreen(): ReactNode {
  const { t, format } = useWording();
  const data = useData();
  const params = useLocalSearchParams<{ date?: string; employee?: string }>();
  const newWeekly = {
    label: t('patterns.newWeekly'),
    onPress: () => router.push({ pathname: '/patterns/weekly', params }),
  };
  const newRotation = {
    label: t('patterns.newRotation'),
    onPress: () => router.push({ pathname: '/patterns/presets', params }),
  };
  const cycles = [
    ...data.patterns.map((pattern) => ({
      ...pattern,
      pathname: '/patterns/weekly' as const,
      caption: t('patterns.weekly'),
    })),
    ...data.rotations.map((rotation) => {
      const until = plannedUntil(activeFollowers(data, rotation));
      const caption = dotted(
        t('rotations.length', { count: rotation.days.length }),
        until && t('rotations.until', { date: format.date(until, 'withYear') }),
      );
      return { ...rotation, pathname: '/patterns/rotation' as const, caption };
    }),
  ];

  const footer = cycles.length > 0 && (
    <SideBySide>
      <Button {...newRotation} kind="secondary" compact />
      <Button {...newWeekly} compact />
    </SideBySide>
  );

  return (
    <PushedScreen title={t('screens.patterns')} footer={footer}>
      {cycles.length === 0 ? (
        <EmptyState glyph={Repeat} message={t('patterns.empty')} actions={[newWeekly, newRotation]} />
      ) : (
        <RowGroup>
          {cycles.map(({ id, name, days, pathname, caption }) => (
            <View key={id}>
              <LinkRow href={{ pathname, params: { ...params, id } }} title={name} caption={caption} />
              <CycleStrip days={days} templates={data.templates} />
            </View>
          ))}
        </RowGroup>
      )}
    </PushedScreen>
  );
}
