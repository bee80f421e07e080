import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 as unpadded base64url, which is also PKCE's S256 transformation. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Start `message` with its purpose, so that a signature is valid for that purpose only. */
export function signMessage(secretKey: string, message: string): Buffer {
  return createHmac('sha256', secretKey).update(message).digest();
}

/** `signMessage` as base64url. It allocates no Buffer, because a list signs a URL for each row. */
export function signMessageAsText(secretKey: string, message: string): string {
  return createHmac('sha256', secretKey).update(message).digest('base64url');
}

export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(first)), Buffer.from(hashToken(second)));
}

export function encryptSecret(secretKey: string, plaintext: string): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(CIPHER, signMessage(secretKey, 'encryption'), iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString('base64url');
}

export function decryptSecret(secretKey: string, encrypted: string): string {
  const bytes = Buffer.from(encrypted, 'base64url');
  const iv = bytes.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(CIPHER, signMessage(secretKey, 'encryption'), iv);
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_LENGTH));
  const ciphertext = bytes.subarray(IV_LENGTH, -AUTH_TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
