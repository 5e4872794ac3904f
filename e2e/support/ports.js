const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 4600);

export const PREVIEW_PORT = BASE_PORT;
export const API_PORT = BASE_PORT + 1;
export const SMTP_PORT = BASE_PORT + 2;
export const MAILBOX_PORT = BASE_PORT + 3;

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const MAILBOX_URL = `http://127.0.0.1:${MAILBOX_PORT}`;
