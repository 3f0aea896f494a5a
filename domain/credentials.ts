export const MIN_PASSWORD_LENGTH = 8;
export const EMAIL_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;

/** The server hashes with bcrypt, which limits bytes, not characters. */
const MAX_PASSWORD_BYTE_COUNT = 72;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Removes the spaces and hyphens from a typed or pasted code, and makes it upper case. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function isPasswordTooShort(password: string): boolean {
  return [...password].length < MIN_PASSWORD_LENGTH;
}

export function isPasswordTooLong(password: string): boolean {
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTE_COUNT;
}
