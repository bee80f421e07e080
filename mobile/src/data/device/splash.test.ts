import BootSplash from 'react-native-bootsplash';
import { hideSplash } from './splash';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the splash screen out', async () => {
  await hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
