export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Lets the Expo CLI run without an Expo account or internet access. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
