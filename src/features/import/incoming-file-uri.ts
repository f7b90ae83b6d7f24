import { createSignal } from '@/design-system/signal';

/** The URI of a file opened from another app. It is not a route parameter, because expo-router decodes those twice. */
export const incomingFileUri = createSignal<string | undefined>(undefined);

const receivedUris = new Set<string>();

const isFileUri = (uri: string): boolean => /^(content|file):/i.test(uri);

export const isUnhandledFileUri = (uri: string): boolean => isFileUri(uri) && !receivedUris.has(uri);

export function receiveFileUri(uri: string): void {
  receivedUris.add(uri);
  incomingFileUri.set(uri);
}

/** expo-router calls this for every incoming URL, and would otherwise treat a file URI as a route. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!isFileUri(path)) return path;
  receiveFileUri(path);
  return '/import';
}
