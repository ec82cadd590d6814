import { runProcess, type ProcessOptions } from './subprocess';

interface ExpoOptions extends Omit<ProcessOptions, 'env'> {
  /** Shows the QR code and the key commands, and lets the CLI install its debugger. */
  isInteractive?: boolean;
}

/**
 * Gyeol uses none of Expo's hosted services, so the CLI runs offline and needs no account.
 * Expo Go on an iPhone accepts only a signed-in CLI, which needs `EXPO_OFFLINE=0`.
 */
export function runExpo(
  expoArguments: string[],
  { isInteractive = false, ...options }: ExpoOptions,
): Promise<void> {
  const env = {
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: String(!isInteractive),
  };
  return runProcess('expo', expoArguments, { ...options, env });
}
