import { ApiError } from '../api/ApiError';

/** expo-file-system has one error code for downloads, and names a status only in the message. */
export function toDownloadError(error: unknown): ApiError {
  const message = String(error);
  return new ApiError(/\bHTTP \d{3}\b/.test(message) ? 'unavailable' : 'network', message);
}
