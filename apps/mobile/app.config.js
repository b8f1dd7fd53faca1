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

/** Equal to `APP_LINK_PATH_PREFIXES` in core. */
const LINK_PATH_PREFIXES = ['/app/', '/a/'];

/** Claims the server's links. Both systems verify a claim only over `https:` on the default port. */
function getAppLinkConfig(serverUrl) {
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : null;
  if (url?.protocol !== 'https:' || url.port) return {};
  const { host } = url;
  const data = LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));
  const category = ['BROWSABLE', 'DEFAULT'];
  return {
    ios: { associatedDomains: [`applinks:${host}`] },
    android: { intentFilters: [{ action: 'VIEW', autoVerify: true, category, data }] },
  };
}

/** `config` is the content of app.json, which describes the release. */
export default function resolveConfig({ config }) {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  const plugins = [...config.plugins, ['expo-dev-client', { addGeneratedScheme: isDevelopment }]];
  return merge(
    { ...config, plugins },
    getAppLinkConfig(process.env.EXPO_PUBLIC_API_URL),
    isDevelopment ? DEVELOPMENT_VARIANT : {},
  );
}
