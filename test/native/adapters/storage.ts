import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { openVault } from '@/application/storage/data-vault';
import { deviceStorage } from '@/infrastructure/storage/device-storage';
import { aShift, countingIds, someData } from '../../builders';

const createStorageName = countingIds('storage');
const createStorage = () => deviceStorage(createStorageName());
const getNow = () => new Date();

describe.each(['main', 'spare'])('the %s store', (storeName) => {
  test('getItem returns null for a missing key', async () => {
    expect(await createStorage()[storeName].getItem('key')).toBeNull();
  });

  test('setItem replaces the previous value', async () => {
    const store = createStorage()[storeName];
    await store.setItem('key', 'first');
    await store.setItem('key', 'Frühschicht 🌅');
    expect(await store.getItem('key')).toBe('Frühschicht 🌅');
    expect(await store.getAllKeys()).toEqual(['key']);
  });

  test('removeItem is idempotent', async () => {
    const store = createStorage()[storeName];
    await store.setItem('key', 'value');
    await store.removeItem('key');
    await store.removeItem('key');
    expect(await store.getAllKeys()).toEqual([]);
  });

  test('keys written under another storage name are not listed', async () => {
    await createStorage()[storeName].setItem('key', 'value');
    expect(await createStorage()[storeName].getAllKeys()).toEqual([]);
  });
});

describe('the last good copy', () => {
  test('a partial write keeps the previous value', async () => {
    const { spare } = createStorage();
    await spare.setItem('key', 'previous');
    const writeSpy = jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
      writeSpy.mockRestore();
      this.write(text.slice(0, 2));
      throw new Error('No space left on device');
    });
    await expect(spare.setItem('key', 'next')).rejects.toThrow('No space');
    expect(await spare.getItem('key')).toBe('previous');
  });

  test('it restores the data after AsyncStorage is wiped', async () => {
    const storage = createStorage();
    const data = someData({ shifts: [aShift()] });
    await (await openVault(storage, getNow)).save(data);
    await AsyncStorage.clear();
    expect(await openVault(storage, getNow)).toMatchObject({ opening: { outcome: 'recovered' }, data });
  });

  test('its directory is excluded from cloud backups', async () => {
    await deviceStorage('rotalark').spare.setItem('key', 'value');
    const expectedDirectory = Platform.OS === 'ios' ? Paths.cache : Paths.document;
    expect(new File(expectedDirectory, 'rotalark-last-good', 'key').exists).toBe(true);
  });
});
