import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/design-system/banner';
import { rotationsRunningOut } from '@/models/rotations/rotation';
import { useData, useToday } from '@/store/hooks';
import { useWording } from './use-wording';

/** Draws nothing unless a rotation is about to run out. */
export function RotationEnding(): ReactNode {
  const { t, format } = useWording();
  return rotationsRunningOut(useData(), useToday()).map(({ rotation: { id, name }, until }) => (
    <Banner
      key={id}
      meaning="warning"
      message={t('rotations.runningOut', { name, date: format.date(until, 'dayMonth') })}
      actions={[
        {
          label: t('rotations.extend'),
          onPress: () => router.push({ pathname: '/patterns/rotation', params: { id } }),
        },
      ]}
    />
  ));
}
