// Not the ports of `npm run dev`, so that both can run at once.
export const API_PORT = 8710;
export const APP_PORT = 8711;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
