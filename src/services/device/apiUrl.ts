/** Returns the API address of a release build, which must never send a token in plain text. */
export function parseReleaseApiUrl(apiUrl: unknown): string {
  if (typeof apiUrl !== 'string' || !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must be an https address, but is ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl.replace(/\/$/, '');
}
