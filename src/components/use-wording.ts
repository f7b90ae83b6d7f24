import { useTranslation } from 'react-i18next';
import type { Wording } from '@/models/locale/wording';
import { useFormat } from '@/store/hooks';

export function useWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  return { t, format };
}
