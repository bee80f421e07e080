import { randomBytes } from '@noble/hashes/utils.js';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '@core/deviceServices';

const STORAGE_ID = 'sivitas';
const KEYCHAIN_SERVICE = 'id.sivitas.app.storage';
const BASE64_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
// MMKV takes the AES-256 key as a string of at most 32 bytes.
const ENCRYPTION_KEY_LENGTH = 32;

export async function openStorage(): Promise<KeyValueStorage> {
  let encryptionKey = await readEncryptionKey();
  if (encryptionKey === null) {
    // A file restored from a backup is unreadable, because its key stays on the original device.
    deleteMMKV(STORAGE_ID);
    encryptionKey = generateEncryptionKey();
    await writeEncryptionKey(encryptionKey);
  }
  return createMMKV({ id: STORAGE_ID, encryptionKey, encryptionType: 'AES-256' });
}

async function readEncryptionKey(): Promise<string | null> {
  const options = { service: KEYCHAIN_SERVICE };
  // The keychain can fail transiently. A second rejection propagates instead of counting as an
  // absent key, which would delete unsent writes.
  const credentials = await getGenericPassword(options).catch(() => getGenericPassword(options));
  return credentials ? credentials.password : null;
}

function generateEncryptionKey(): string {
  return Array.from(randomBytes(ENCRYPTION_KEY_LENGTH), byte =>
    BASE64_ALPHABET.charAt(byte % BASE64_ALPHABET.length),
  ).join('');
}

async function writeEncryptionKey(encryptionKey: string): Promise<void> {
  const result = await setGenericPassword(STORAGE_ID, encryptionKey, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // STORAGE_TYPE.AES_GCM would require biometrics at every launch.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword returned false for service ${KEYCHAIN_SERVICE}`);
  }
}
