import attempt from 'lodash/attempt.js';

// apps/mobile/app.config.js repeats these two values, and a test compares them.
export const APP_LINK_SCHEME = 'tallywalk';
/** The server's paths that open the phone app. */
export const APP_LINK_PATH_PREFIXES = ['/app/', '/a/'];

/** `:id` stands for one path segment. */
const PATH_BY_ROUTE = {
  signIn: '/app/sign-in',
  sync: '/app/sync',
  inspection: '/app/inspections/:id',
  workOrder: '/app/work-orders/:id',
  label: '/a/:id',
} as const;

const LINK_PATTERN = /^(([a-z]+):\/\/[^/?#]+)(\/[^?#]*?)\/?(?:\?([^#]*))?(?:#.*)?$/i;
const MAX_LINK_LENGTH = 2000;

type AppLinkRoute = keyof typeof PATH_BY_ROUTE;

export type AppLinkTarget = {
  [Route in AppLinkRoute]: (typeof PATH_BY_ROUTE)[Route] extends `${string}:id`
    ? { route: Route; id: string }
    : { route: Route };
}[AppLinkRoute];

export interface AppLink {
  /** Untrusted: anybody can write a link that names any server. */
  serverAddress: string;
  /** `null` for a path that this release does not know. */
  target: AppLinkTarget | null;
}

export function getAppLinkPath(target: AppLinkTarget): string {
  return PATH_BY_ROUTE[target.route].replace(':id', 'id' in target ? target.id : '');
}

/** Opens the app at `path` even where the system has not associated the app with `serverUrl`. */
export function getAppSchemeUrl(serverUrl: string, path: string): string {
  return `${APP_LINK_SCHEME}://open${path}?server=${encodeURIComponent(serverUrl)}`;
}

export function parseAppLinkPath(path: string): AppLinkTarget | null {
  for (const [route, routePath] of Object.entries(PATH_BY_ROUTE)) {
    const match = new RegExp(`^${routePath.replace(':id', '([\\w-]+)')}$`).exec(path);
    if (match) return { route, ...(match[1] && { id: match[1] }) } as AppLinkTarget;
  }
  return null;
}

/** Reads a server's link, or one from `getAppSchemeUrl`. Returns `null` for any other URL. */
export function parseAppLink(url: string): AppLink | null {
  const match = url.length <= MAX_LINK_LENGTH ? LINK_PATTERN.exec(url) : null;
  const [, origin = '', scheme = '', path = '', query = ''] = match ?? [];
  if (!APP_LINK_PATH_PREFIXES.some((prefix) => path.startsWith(prefix))) return null;
  const target = parseAppLinkPath(path);
  if (scheme.toLowerCase() !== APP_LINK_SCHEME) return { serverAddress: origin, target };
  const serverAddress = attempt(decodeURIComponent, /(?:^|&)server=([^&]*)/.exec(query)?.[1] ?? '');
  return { serverAddress: typeof serverAddress === 'string' ? serverAddress : '', target };
}
