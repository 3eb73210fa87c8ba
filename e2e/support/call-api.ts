import { API_URL } from './addresses';

export type ApiRoute = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/** Calls the test server and returns the JSON response. Rejects unless the status is 2xx. */
export async function callApi<Response = unknown>(
  route: ApiRoute,
  body?: object,
  sessionToken?: string,
): Promise<Response> {
  const [method, path] = route.split(' ');
  const response = await fetch(`${API_URL}${path}`, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
    },
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${responseText}`);
  return JSON.parse(responseText || 'null');
}
