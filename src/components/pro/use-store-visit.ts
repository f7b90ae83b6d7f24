import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { obtainPro, type ProFailure, type ProRoute } from '@/application/obtain-pro';
import { showToast } from '@/design-system/toast';
import { proUnlocked } from '@/store/data-events';
import { useAppDispatch, usePorts } from '@/store/hooks';

type StoreVisit = { waitingFor?: ProRoute; failure?: ProFailure };

/** A purchase unlocks Pro whenever it completes, also after the screen that began it has closed. */
export function useStoreVisit(): StoreVisit & { begin: (route: ProRoute) => Promise<void> } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing } = usePorts();
  const [visit, setVisit] = useState<StoreVisit>({});

  async function begin(route: ProRoute): Promise<void> {
    setVisit({ waitingFor: route });
    const purchase = await obtainPro(billing, route);
    setVisit(purchase.ok ? {} : { failure: purchase.error });
    if (!purchase.ok) return;
    showToast(t('pro.unlocked'));
    dispatch(proUnlocked(purchase.value));
  }

  return { ...visit, begin };
}
