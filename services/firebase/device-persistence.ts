import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

// The React Native build of firebase/auth exports this function, but the package's types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the login across restarts. */
export function createDevicePersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
