import NativeClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

const library = jest.mocked(NativeClipboard);

it('reads the text of the system clipboard', async () => {
  library.getString.mockResolvedValue('1234567891');

  expect(await clipboard.readText()).toBe('1234567891');
});

it('writes text to the system clipboard', () => {
  clipboard.writeText('1234567891');

  expect(library.setString).toHaveBeenCalledWith('1234567891');
});
