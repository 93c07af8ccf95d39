const DEBUG_API_BASE_URL = 'http://localhost:8080';

/**
 * Validates the server address of a build and removes its trailing slash.
 *
 * @param {string | undefined} value The API_BASE_URL environment variable.
 * @param {'debug' | 'release'} buildType
 * @returns {string}
 */
function resolveApiBaseUrl(value, buildType) {
  if (!value && buildType === 'debug') return DEBUG_API_BASE_URL;

  const protocols = buildType === 'release' ? ['https:'] : ['http:', 'https:'];
  const url = URL.parse(value ?? '');
  if (!url || !protocols.includes(url.protocol)) {
    const prefixes = protocols.map((protocol) => `${protocol}//`).join(' or ');
    throw new Error(
      `API_BASE_URL must be a URL that starts with ${prefixes} in a ${buildType} build, got "${value ?? ''}"`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

module.exports = { resolveApiBaseUrl };
