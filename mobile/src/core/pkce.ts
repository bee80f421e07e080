import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// Hermes provides btoa, but React Native's types omit it.
declare const btoa: (binaryText: string) => string;

export function createCodeVerifier(): string {
  return bytesToHex(randomBytes(32));
}

/** RFC 7636's S256 method. */
export function createCodeChallenge(codeVerifier: string): string {
  const base64 = btoa(String.fromCharCode(...sha256(utf8ToBytes(codeVerifier))));
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}
