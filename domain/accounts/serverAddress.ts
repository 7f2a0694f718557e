export type ServerAddress =
  | { ok: true; url: string }
  | { ok: false; code: 'required' | 'badAddress' | 'needsHttps' };

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

const PRIVATE_IPV4 =
  /^(10|127|192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;

/** A host that only the device, its own network or its VPN can reach. */
const isLocal = (host: string): boolean => {
  if (/^\d+(\.\d+){3}$/.test(host)) {
    return PRIVATE_IPV4.test(host);
  }
  return /^(\[::1\]|[a-z][a-z\d-]*|.+\.local)$/.test(host);
};

/** Reads a typed server address. Plain http would expose the password, so it stays local. */
export const readServerAddress = (typed: string): ServerAddress => {
  const text = typed.normalize('NFKC').trim();
  const match = ADDRESS.exec(text);
  if (!match) {
    return { ok: false, code: text ? 'badAddress' : 'required' };
  }
  const [, typedScheme, typedHost, port = '', path = ''] = match;
  const host = typedHost.toLowerCase();
  const scheme =
    typedScheme?.toLowerCase() ?? (isLocal(host) ? 'http' : 'https');
  if (scheme === 'http' && !isLocal(host)) {
    return { ok: false, code: 'needsHttps' };
  }
  // The server prints the app's address, which ends in /app/.
  const base = path.replace(/(\/app)?\/*$/, '');
  return { ok: true, url: `${scheme}://${host}${port}${base}` };
};
