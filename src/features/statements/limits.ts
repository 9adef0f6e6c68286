export const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** Allows MAX_FILE_BYTES at about 300 kbit/s. */
export const UPLOAD_TIMEOUT_MS = 300_000;
/** For requests that read or write every row of a statement. */
export const PROCESSING_TIMEOUT_MS = 90_000;
