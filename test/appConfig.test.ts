import { execFileSync } from 'node:child_process';

/** Evaluates app.config.ts in a process that has only `variables` set. */
function loadAppConfig(variables: Record<string, string>) {
  const script = "console.log(JSON.stringify(require('./app.config.ts').default))";
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { NODE_ENV: 'development', ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

test.each(['', 'http://api.example.com'])('a release refuses the API address "%s"', (apiUrl) => {
  expect(() => loadAppConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    'A release needs an https:// URL in EXPO_PUBLIC_API_URL',
  );
});

test('a development build accepts an http:// address', () => {
  expect(() => loadAppConfig({ EXPO_PUBLIC_API_URL: 'http://192.168.1.20:8000' })).not.toThrow();
});

test('only a platform with a non-empty key reports one', () => {
  const { extra } = loadAppConfig({
    GOOGLE_MAPS_ANDROID_API_KEY: 'key',
    GOOGLE_MAPS_IOS_API_KEY: '',
  });

  expect(extra.hasGoogleMapsKey).toEqual({ android: true, ios: false });
});
