import { deviceClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => 'Copied message' }));

test('reads the text on the clipboard', async () => {
  expect(await deviceClipboard.readText()).toBe('Copied message');
});
