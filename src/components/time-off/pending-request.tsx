import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design-system/button';
import { Column, SideBySide } from '@/design-system/layout';
import { space } from '@/design-system/tokens';
import { findById } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import { rangeOfTimeOff } from '@/models/time-off/absence';
import type { TimeOff } from '@/models/time-off/time-off-schema';
import { timeOffSaved } from '@/store/data-events';
import { useAppSelector } from '@/store/hooks';
import { selectEmployees } from '@/store/selectors';
import { useCommit } from '../use-commit';
import { useWording } from '../use-wording';
import { RequestEffects } from './request-effects';
import { RequestRow } from './request-row';

const ANSWERS = [
  { action: 'reject', status: 'rejected', kind: 'secondary' },
  { action: 'approve', status: 'approved', kind: 'primary' },
] as const;

/** A request with all that it takes to answer it in one tap. */
export function PendingRequest({ request }: { request: TimeOff }): ReactNode {
  const { t, format } = useWording();
  const commit = useCommit();
  const name = findById(useAppSelector(selectEmployees), request.employeeId)?.name;
  const subject = dotted(name, format.range(rangeOfTimeOff(request)));

  return (
    <>
      <RequestRow request={request} />
      <Column style={styles.answer}>
        <RequestEffects request={request} />
        <SideBySide>
          {ANSWERS.map(({ action, status, kind }) => (
            <Button
              key={action}
              label={t(`timeOff.${action}`)}
              aria-label={dotted(t(`timeOff.${action}`), subject)}
              testID={action}
              kind={kind}
              compact
              onPress={() =>
                commit(
                  timeOffSaved({ ...request, status }),
                  dotted(t(`common.timeOffStatus.${status}`), subject),
                )
              }
            />
          ))}
        </SideBySide>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ answer: { paddingBottom: space.md } });
