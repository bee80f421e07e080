import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

const mockAddEventListener = jest.fn();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: unknown) => mockAddEventListener(listener),
}));

const apiBaseUrl = 'https://kampus.example';

beforeEach(() => {
  mockAddEventListener.mockReset();
});

it("probes only the app's own server", () => {
  createConnectivity(apiBaseUrl);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://kampus.example/health/live',
    useNativeReachability: false,
  });
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: null, isInternetReachable: false, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'reports $expected for isConnected $isConnected and isInternetReachable $isInternetReachable',
  ({ expected, ...state }) => {
    mockAddEventListener.mockImplementation(onState => onState(state));
    const listener = jest.fn();

    createConnectivity(apiBaseUrl).subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it('removes the NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  mockAddEventListener.mockReturnValue(removeListener);
  const unsubscribe = createConnectivity(apiBaseUrl).subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
