import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev API runs on the machine that serves the bundle, so a phone on the same network needs no setting. */
export function getDevApiUrl(): string {
  const { hostUri, extra } = Constants.expoConfig ?? {};
  const { hostname } = Platform.OS === 'web' ? window.location : new URL(`http://${hostUri}`);
  return `http://${hostname}:${extra?.apiPort}`;
}
