import axios, { type AxiosInstance } from 'axios';

const requestTimeoutMs = 15_000;

export function createApiClient(
  apiUrl: string,
  getToken: () => string | null,
): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: requestTimeoutMs,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: serializeParams,
  });
  client.interceptors.request.use(request => {
    const token = getToken();
    if (token) {
      request.headers.setAuthorization(`Bearer ${token}`);
    }
    return request;
  });
  return client;
}

type ParamValue = string | number | boolean | string[] | undefined;

/** Joins arrays with commas, as the API expects, and omits empty values. */
export function serializeParams(params: Record<string, ParamValue>): string {
  return Object.entries(params)
    .filter(([, value]) => value !== undefined && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
}
