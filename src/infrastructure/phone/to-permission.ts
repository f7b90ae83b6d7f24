import type { PermissionResponse } from 'expo';
import type { Permission } from '@/application/ports/permission';

/** Android 13 says `denied` before its first prompt, and sets `granted` even while notifications are switched off. */
export function toPermission({ status, granted, canAskAgain }: PermissionResponse): Permission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'askable' : 'denied';
}
