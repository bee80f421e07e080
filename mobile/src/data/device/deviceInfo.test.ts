import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getDeviceName: async () => 'Galaxy A15',
  getVersion: () => '1.2.3',
}));

it('returns the device name', async () => {
  await expect(deviceInfo.getDeviceName()).resolves.toBe('Galaxy A15');
});

it('returns the version of the native project', () => {
  expect(deviceInfo.getAppVersion()).toBe('1.2.3');
});

it('returns the default locale of Intl', () => {
  const indonesianFormat = new Intl.DateTimeFormat('id-ID');
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(indonesianFormat);

  expect(deviceInfo.getLocale()).toBe('id-ID');
});
