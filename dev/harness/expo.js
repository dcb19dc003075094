import { EXPO_CLI_PATH } from './paths.cjs';

/** Without these, Expo's CLI contacts Expo's services and advertises itself on the network. */
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Returns the options with which `startProcess` or `runProcess` runs Expo's CLI. */
export function buildExpoCommand({ args, env, ...options }) {
  return {
    command: process.execPath,
    args: [EXPO_CLI_PATH, ...args],
    env: { ...OFFLINE_ENV, ...env },
    ...options,
  };
}
