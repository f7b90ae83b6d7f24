import { Activity, type ReactNode } from 'react';

type Props = { before: string; current: string; after: string; draw: (page: string) => ReactNode };

/** The pages on either side are drawn unseen while the app is idle, so that paging only has to show them. */
export function NeighbourPages({ before, current, after, draw }: Props): ReactNode {
  return [before, current, after].map((page) => (
    <Activity key={page} mode={page === current ? 'visible' : 'hidden'}>
      {draw(page)}
    </Activity>
  ));
}
