import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Storage } from '@/application/ports/storage';
import { asyncStore } from './async-store';
import { fileStore } from './file-store';

export function deviceStorage(name: string): Storage {
  // iOS sends Documents to iCloud. Android sends nothing, because the app config turns its backup off.
  const privateFolder = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  return { main: asyncStore(name), spare: fileStore(new Directory(privateFolder, `${name}-last-good`)) };
}
