export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const WEB_PORT = API_PORT + 1;

export const LOOPBACK_HOST = '127.0.0.1';
export const API_URL = `http://${LOOPBACK_HOST}:${API_PORT}`;
export const WEB_URL = `http://${LOOPBACK_HOST}:${WEB_PORT}`;
