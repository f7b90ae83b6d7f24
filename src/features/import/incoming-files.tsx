import { router } from 'expo-router';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { isUnhandledFileUri, receiveFileUri } from './incoming-file-uri';

/** Handles a launch URI that expo-router missed: on Android its `getInitialURL` call has a 150 ms timeout. */
export function IncomingFiles(): null {
  useEffect(() => {
    void Linking.getInitialURL().then((uri) => {
      if (!uri || !isUnhandledFileUri(uri)) return;
      receiveFileUri(uri);
      router.navigate('/import');
    });
  }, []);
  return null;
}
