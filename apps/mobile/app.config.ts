import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Company Office',
  slug: 'office-collab',
  scheme: 'officecollab',
  userInterfaceStyle: 'dark',
  web: { output: 'single' },
};

export default config;
