import { randomUUID } from 'expo-crypto';
import type { Ports } from '@/application/ports/ports';
import { deviceFiles } from './device-files';
import { deviceLocale } from './device-locale';
import { deviceStorage } from './storage/device-storage';

/** The ports that phones and browsers both have. Data kept under different names never meets. */
export function devicePorts(storageName: string = 'rotalark'): Ports {
  return {
    storage: deviceStorage(storageName),
    files: deviceFiles,
    now: () => new Date(),
    newId: randomUUID,
    deviceLocale,
  };
}
