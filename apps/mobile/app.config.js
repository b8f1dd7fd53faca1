import merge from 'lodash/merge.js';

/** Installs beside the release, and may reach Metro and a server on the local network. */
const DEVELOPMENT_VARIANT = {
  name: 'Tallywalk Dev',
  android: { package: 'com.tallywalk.app.dev' },
  ios: {
    bundleIdentifier: 'com.tallywalk.app.dev',
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
};

/** `config` is the content of app.json, which describes the release. */
export default function resolveConfig({ config }) {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  const plugins = [...config.plugins, ['expo-dev-client', { addGeneratedScheme: isDevelopment }]];
  return merge({ ...config, plugins }, isDevelopment ? DEVELOPMENT_VARIANT : {});
}
