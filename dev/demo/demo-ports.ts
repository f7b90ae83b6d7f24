import { getLinkingURL } from 'expo-linking';
import type { Ports } from '@/application/ports/ports';
import { openVault } from '@/application/storage/data-vault';
import { devicePorts } from '@/infrastructure/device-ports';
import { toIsoDate } from '@/models/dates/iso-date';
import { DATA_SETS, type DataSetName } from './data-sets';

/** The data set that `?demo=` names. A browser tab keeps it until it is closed. */
export function chosenDemo(): DataSetName | undefined {
  const tabMemory: Storage | undefined = globalThis.sessionStorage;
  const name = /[?&]demo=(\w+)/.exec(getLinkingURL() ?? '')?.[1] ?? tabMemory?.getItem('demo');
  if (name) tabMemory?.setItem('demo', name);
  return name && name in DATA_SETS ? (name as DataSetName) : undefined;
}

/** Each demo has storage of its own, filled on first use. */
export async function demoPorts(name: DataSetName): Promise<Ports> {
  const ports = devicePorts(`rotalark-demo-${name}`);
  // A browser's localStorage has no room for the large set beside other data.
  if (name === 'large') ports.storage.main = devicePorts('rotalark-demo-large-main').storage.spare;

  if ((await ports.storage.main.getAllKeys()).length === 0) {
    const { generateData } = await import('./generate-data');
    const vault = await openVault(ports.storage, ports.now);
    await vault.save(generateData({ ...DATA_SETS[name], today: toIsoDate(ports.now()) }));
  }
  return ports;
}
