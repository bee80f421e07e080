import { APP_LINK_PREFIX } from '@sivitas/contract';
import type { ReactNode } from 'react';
import type {
  Connectivity,
  DateTimePickerProps,
  DeviceServices,
  Links,
} from '@core/deviceServices';
import { version } from '../../mobile/package.json';
import { fileTransfer, localFiles, pickers } from './browserFiles';

// The phone frame shows the app in an iframe. Sign-in leaves and returns in the outer page.
const outerPage = window.top ?? window;
const outerPath = outerPage === window ? '/dev/app' : '/dev/phone';

// The path after /dev/app/ stands for a deep link. It is removed so that a reload does not repeat it.
const launchPath = location.pathname.slice('/dev/app/'.length) + location.search;
outerPage.history.replaceState(null, '', `${outerPath}/`);

const links: Links = {
  signInRedirectUri: `${location.origin}${outerPath}/auth/callback`,
  getInitialUrl: async () => (launchPath ? APP_LINK_PREFIX + launchPath : null),
  subscribe: () => () => undefined,
  async openUrl(url) {
    if (new URL(url).hostname === location.hostname) outerPage.location.assign(url);
    else window.open(url, '_blank', 'noopener');
  },
  openSettings: async () => alert('A phone opens its Settings app here.'),
  shareText: async text => void prompt('A phone opens its share sheet with this text:', text),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), controller);
    window.addEventListener('offline', () => listener(false), controller);
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

function DateTimeInput({
  mode,
  value,
  isDark,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: 16,
        border: '1px solid #9CA3AF',
        borderRadius: 12,
        font: '20px PlusJakartaSans-SemiBold',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export const browserDeviceServices: DeviceServices = {
  openStorage: async () => ({
    getString: key => localStorage.getItem(key) ?? undefined,
    set: (key, value) => localStorage.setItem(key, value),
    remove: key => localStorage.removeItem(key),
  }),
  hideSplash: async () => undefined,
  setNativeTheme: () => undefined,
  connectivity,
  pickers,
  fileTransfer,
  localFiles,
  links,
  deviceInfo: {
    getDeviceName: async () => 'Browser preview',
    getAppVersion: () => version,
    getLocale: () => navigator.language,
  },
  dateTimePicker: { presentation: 'inline', Component: DateTimeInput },
};
