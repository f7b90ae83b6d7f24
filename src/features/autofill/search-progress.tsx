import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { ProgressBar } from '@/design-system/progress-bar';
import type { RosterSearch } from '@/models/autofill/roster-search';

const POLL_INTERVAL_MS = 100;

export function SearchProgress({ search }: { search: RosterSearch }): ReactNode {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const [stoppedSearch, setStoppedSearch] = useState<RosterSearch>();
  useEffect(() => {
    const timer = setInterval(() => setProgress(search.getProgress()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [search]);

  function stopSearch(): void {
    search.stopEarly();
    setStoppedSearch(search);
  }

  return (
    <Card>
      <ProgressBar label={t('autofill.searching')} share={progress} />
      <Button
        label={t('autofill.stop')}
        kind="secondary"
        compact
        disabled={stoppedSearch === search}
        onPress={stopSearch}
      />
    </Card>
  );
}
