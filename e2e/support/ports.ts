export const API_PORT = 8100;
export const PREVIEW_PORT = 8101;
export const SERVER_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
