import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/design-system/dialog';
import { goBack } from './screen';

/** Asks before a changed form's screen is left. The returned function leaves without asking, as after a save. */
export function useLeaveGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSettled = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSettled.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });

  return (navigate) => {
    isSettled.current = true;
    (navigate ?? goBack)();
  };
}
