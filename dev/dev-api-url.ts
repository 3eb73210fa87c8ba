const DEV_API_PORT = 8000;

/** The dev API runs on the computer that serves the bundle. */
export function getDevApiUrl(bundleUrl: string): string {
  return `http://${new URL(bundleUrl).hostname}:${DEV_API_PORT}`;
}
