/** Returns the API_URL setting without outer spaces and trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  const url = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/\S+$/.test(url)) {
    throw new Error(
      `API_URL in .env must be an http or https URL, got ${JSON.stringify(value)}`,
    );
  }
  return url;
}
