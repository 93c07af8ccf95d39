import NativeShare from 'react-native-share';

import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const library = jest.mocked(NativeShare);

beforeEach(() => {
  library.open.mockResolvedValue({ success: true, message: 'OK' });
});

it('shares text as the message', async () => {
  expect(await share.shareText('S/ 612.50')).toBe('shared');
  expect(library.open).toHaveBeenLastCalledWith({ message: 'S/ 612.50', failOnCancel: false });
});

it('shares a file by its URI and type', async () => {
  await share.shareFile({ uri: 'file:///cache/a.csv', fileName: 'a.csv', mimeType: 'text/csv' });

  expect(library.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/a.csv', type: 'text/csv' }),
  );
});

it('returns cancelled when the user dismisses the sheet', async () => {
  library.open.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });

  expect(await share.shareText('S/ 612.50')).toBe('cancelled');
});

it('rejects when the sheet cannot open', async () => {
  library.open.mockRejectedValue(new Error('not_available'));

  await expect(share.shareText('S/ 612.50')).rejects.toThrow('not_available');
});
