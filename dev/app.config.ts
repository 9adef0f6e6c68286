import type { ExpoConfig } from 'expo/config';

// The native settings are in the root config, from which a development build is made.
const config: ExpoConfig = {
  name: 'Beres',
  slug: 'beres',
  scheme: 'beres',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL },
};

export default config;
