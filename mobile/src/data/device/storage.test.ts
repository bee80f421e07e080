import { getGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { openStorage } from './storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychainEntry = { service: 'service', storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
const credentials = { ...keychainEntry, username: 'sivitas', password: 'k'.repeat(32) };

function getWrittenKeys() {
  return jest.mocked(setGenericPassword).mock.calls.map(([, password]) => password);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(setGenericPassword).mockResolvedValue(keychainEntry);
});

describe('with a key in the keychain', () => {
  beforeEach(() => {
    jest.mocked(getGenericPassword).mockResolvedValue(credentials);
  });

  it('opens the storage with that key and AES-256', async () => {
    await openStorage();

    expect(createMMKV).toHaveBeenCalledWith({
      id: 'sivitas',
      encryptionKey: credentials.password,
      encryptionType: 'AES-256',
    });
  });

  it('keeps the stored data', async () => {
    await openStorage();

    expect(deleteMMKV).not.toHaveBeenCalled();
  });

  it('retries a rejected read', async () => {
    jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('E_KEYSTORE_ACCESS_ERROR'));

    await openStorage();

    expect(createMMKV).toHaveBeenCalledWith(
      expect.objectContaining({ encryptionKey: credentials.password }),
    );
  });
});

describe('without a key in the keychain', () => {
  beforeEach(() => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);
  });

  it('writes a 32-character key that stays on this device and needs no biometrics', async () => {
    await openStorage();

    expect(setGenericPassword).toHaveBeenCalledWith(
      'sivitas',
      expect.stringMatching(/^[A-Za-z0-9+/]{32}$/),
      expect.objectContaining({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      }),
    );
  });

  it('generates a different key for each installation', async () => {
    await openStorage();
    await openStorage();

    expect(new Set(getWrittenKeys()).size).toBe(2);
  });

  it('opens the storage with the written key', async () => {
    await openStorage();

    const [encryptionKey] = getWrittenKeys();
    expect(createMMKV).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey }));
  });

  it('deletes data that an earlier key encrypted', async () => {
    await openStorage();

    expect(deleteMMKV).toHaveBeenCalledWith('sivitas');
  });

  it('rejects when the key cannot be written', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);

    await expect(openStorage()).rejects.toThrow('setGenericPassword returned false');
  });
});

it('rejects without deleting data when every keychain read fails', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('E_KEYSTORE_ACCESS_ERROR'));

  await expect(openStorage()).rejects.toThrow('E_KEYSTORE_ACCESS_ERROR');
  expect(deleteMMKV).not.toHaveBeenCalled();
});
