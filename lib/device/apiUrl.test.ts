import { getApiUrl } from './apiUrl';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test('returns the configured address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(getApiUrl()).toBe('https://api.example.com');
});

test('names the variable when it is empty', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
