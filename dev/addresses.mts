// The defaults of API_HOST, API_PORT and PREVIEW_PORT equal those in server/dev/settings.py.
export const API_HOST = process.env.API_HOST || '127.0.0.1';
export const API_PORT = Number(process.env.API_PORT || 8000);
export const METRO_PORT = Number(process.env.METRO_PORT || 8081);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 5173);

export const API_URL = `http://${API_HOST}:${API_PORT}`;
