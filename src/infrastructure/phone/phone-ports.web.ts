import type { PhonePorts } from '@/application/ports/ports';

/** A browser has neither: it cannot notify once it is closed without a push server, and it has no calendar. */
export const createPhonePorts = (): PhonePorts => ({});
