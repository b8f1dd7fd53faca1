const MAX_ADDRESS_LENGTH = 100;
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(:\d{1,5})?((?:\/[\w.~-]*)*)$/i;
/** The query, the fragment, and the path of a console page, a recipient's link or an app link. */
const PAGE_SUFFIX = /[?#].*$|\b\/(?:console(?:[/?#].*)?|r\/.*|app\/.+)$/;
const DEFAULT_PORT_BY_SCHEME: Record<string, string> = { http: ':80', https: ':443' };

export type ServerAddressResult =
  | { ok: true; serverUrl: string }
  | { ok: false; errorCode: 'invalid_server_url' | 'insecure_server_url' };

/**
 * Normalises a typed or pasted address. Every spelling of one server must give the same result,
 * because the result is part of the key to the user's stored work.
 */
export function parseServerAddress(text: string, allowsCleartext: boolean): ServerAddressResult {
  const address = text.trim().replace(PAGE_SUFFIX, '');
  const match = address.length <= MAX_ADDRESS_LENGTH ? ADDRESS_PATTERN.exec(address) : null;
  if (!match) return { ok: false, errorCode: 'invalid_server_url' };

  const [, typedScheme = 'https', host = '', typedPort = '', path = ''] = match;
  const scheme = typedScheme.toLowerCase();
  if (scheme === 'http' && !allowsCleartext) return { ok: false, errorCode: 'insecure_server_url' };
  const port = typedPort === DEFAULT_PORT_BY_SCHEME[scheme] ? '' : typedPort;
  const serverUrl = `${scheme}://${host.toLowerCase()}${port}${path.replace(/\/+$/, '')}`;
  return { ok: true, serverUrl };
}
