import { ApiError, APP_LINK_PATH_PREFIXES } from '@tallywalk/core';
import type { App, AppContext } from '../../context';

const options = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Serves the files with which iOS and Android verify that the app may open this server's links. */
export function registerAppLinkRoutes(app: App, { settings }: AppContext): void {
  const { iosAppId, androidApp } = settings;

  app.get('/.well-known/apple-app-site-association', options, () => {
    if (!iosAppId) throw new ApiError('not_found', 'IOS_APP_ID is not set');
    const components = APP_LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
    return { applinks: { details: [{ appIDs: [iosAppId], components }] } };
  });

  app.get('/.well-known/assetlinks.json', options, () => {
    if (!androidApp) throw new ApiError('not_found', 'ANDROID_APP_ID is not set');
    const target = {
      namespace: 'android_app',
      package_name: androidApp.id,
      sha256_cert_fingerprints: androidApp.fingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });

  // Reached only where the system did not open the app. The console's page has a button that does.
  app.get('/app/*', options, (request, reply) => reply.redirect(`/console${request.url}`));
}
