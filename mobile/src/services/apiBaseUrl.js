import { TurboModuleRegistry } from 'react-native';

const DEBUG_SERVER_PORT = 3000;

function getMetroHostname() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return new URL(scriptURL).hostname;
}

/** @param {{ configuredUrl: string | undefined, isDebugBuild: boolean }} build */
export function getApiBaseUrl({ configuredUrl = '', isDebugBuild }) {
  if (!isDebugBuild && !configuredUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, got "${configuredUrl}"`,
    );
  }
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  return `http://${getMetroHostname()}:${DEBUG_SERVER_PORT}`;
}
