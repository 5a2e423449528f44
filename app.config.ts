/** Adds to app.json what only a config plugin can set. */
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

/** The default of 6 MB would cap the archive on Android. */
const ASYNC_STORAGE_SIZE_MB = 512;

function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

export default function createConfig({ config }: ConfigContext): ExpoConfig {
  return withAsyncStorageSize(config as ExpoConfig);
}
