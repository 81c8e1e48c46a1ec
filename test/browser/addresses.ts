export const API_PORT = Number(process.env.DEV_PORT ?? 8200);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const MOCKS_URL = `http://127.0.0.1:${API_PORT + 1}`;
export const PREVIEW_URL = `http://localhost:${API_PORT + 3}`;

export const SERVER_ENVIRONMENT = {
  DEV_PORT: String(API_PORT),
  DEV_DATABASE: process.env.DEV_DATABASE ?? `throughline_browser_${API_PORT}`,
};
