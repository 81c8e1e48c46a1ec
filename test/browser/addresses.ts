export const API_PORT = Number(process.env.DEV_PORT ?? 8200);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const MOCKS_URL = `http://127.0.0.1:${API_PORT + 1}`;
export const PREVIEW_URL = `http://localhost:${API_PORT + 3}`;
