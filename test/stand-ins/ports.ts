import { randomUUID } from 'node:crypto';
import type { Files, IncomingFile, OutgoingFile, PrintJob } from '@/application/ports/files';
import type { Ports } from '@/application/ports/ports';
import { openVault } from '@/application/storage/data-vault';
import type { DeviceLocale } from '@/models/locale/locale';
import type { PlannerData } from '@/models/planner-data';
import { memoryStorage } from './memory-store';

export const BRITISH_DEVICE: DeviceLocale = {
  tags: ['en-GB'],
  region: 'GB',
  currency: 'EUR',
  hour12: false,
  weekStart: 1,
};

type MemoryFiles = Files & { shared: OutgoingFile[]; printed: PrintJob[]; toPick?: IncomingFile };

/** Keeps what was shared or printed, and answers the picker with `toPick`. */
function memoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    shared: [],
    printed: [],
    share: async (file) => void files.shared.push(file),
    print: async (job) => void files.printed.push(job),
    pick: async () => files.toPick,
  };
  return files;
}

export const testPorts = (ports: Partial<Ports> = {}): Ports => ({
  storage: memoryStorage(),
  files: memoryFiles(),
  now: () => new Date(2026, 8, 1, 9),
  newId: randomUUID,
  deviceLocale: () => BRITISH_DEVICE,
  ...ports,
});

/** Ports whose storage already holds the data. */
export async function portsHolding(data: PlannerData, others: Partial<Ports> = {}): Promise<Ports> {
  const ports = testPorts(others);
  await (await openVault(ports.storage, ports.now)).save(data);
  return ports;
}
