import { router, type Href } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Row } from '@/design-system/row';

export function LinkRow({
  href,
  ...row
}: Omit<ComponentProps<typeof Row>, 'onPress'> & { href: Href }): ReactNode {
  return <Row {...row} onPress={() => router.push(href)} />;
}
