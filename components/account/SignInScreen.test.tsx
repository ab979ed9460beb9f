import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/services';
import { EMAIL } from '@/test/fixtures/devices';
import { createLinkContents } from '@/test/fixtures/links';
import { advanceTime, renderApp } from '@/test/renderApp';
import { fillFields } from '@/test/steps/calculator';
import { pressControl, seedLinks } from '@/test/steps/links';

async function openSignIn(services = createFakeServices()) {
  const { getPathname } = await renderApp({ initialUrl: '/settings', services });
  await pressControl('button', 'Sign in');

  async function submitEmail(email = EMAIL) {
    await fillFields({ 'Email address': email });
    await pressControl('button', 'Send code');
  }

  async function enterCode(code = services.api.server.accounts.getCode(EMAIL)) {
    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
    await advanceTime(10);
  }

  return { api: services.api, getPathname, submitEmail, enterCode };
}

test('the sixth digit signs in and returns to Settings', async () => {
  const { api, getPathname, submitEmail, enterCode } = await openSignIn();

  await submitEmail(' Engineer@Example.com ');
  await enterCode(api.server.accounts.getCode(EMAIL).replace(/^\d{3}/, '$& '));

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  expect(getPathname()).toBe('/settings');
});

test.each([
  ['', 'Enter your email address'],
  ['engineer@example', 'Enter an address like name@company.com'],
])('the address %j is refused beside its field until it is corrected', async (email, message) => {
  const { submitEmail } = await openSignIn();

  await submitEmail(email);
  expect(screen.getByRole('alert')).toHaveTextContent(message);

  await submitEmail();
  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('offline, the address stays and the cause is named', async () => {
  const { api, submitEmail } = await openSignIn();
  api.setOnline(false);

  await submitEmail();

  expect(await screen.findByText('Can’t reach the server')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('a code entered offline can be sent again without retyping it', async () => {
  const { api, submitEmail, enterCode } = await openSignIn();
  await submitEmail();
  api.setOnline(false);
  await enterCode();
  expect(screen.getByText('Can’t reach the server')).toBeOnTheScreen();

  api.setOnline(true);
  await pressControl('button', 'Verify code');

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

test('a wrong code is cleared, and the right one then signs in', async () => {
  const { submitEmail, enterCode } = await openSignIn();
  await submitEmail();

  await enterCode('000000');
  expect(screen.getByRole('alert')).toHaveTextContent(/^That code isn’t right/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');

  await enterCode();
  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

test('an incomplete code is not sent, and signs in once it is complete', async () => {
  const { api, submitEmail, enterCode } = await openSignIn();
  await submitEmail();

  await enterCode('204');
  await pressControl('button', 'Verify code');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits');

  await enterCode();
  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  expect(api.countCalls('verifyCode')).toBe(1);
});

test('after 10 minutes the code has expired, and a new one works', async () => {
  const { submitEmail, enterCode } = await openSignIn();
  await submitEmail();
  jest.setSystemTime(Date.now() + 10 * 60_000);
  await advanceTime(1000);

  await enterCode();
  expect(screen.getByRole('alert')).toHaveTextContent('That code has expired. Send a new one.');

  await pressControl('button', 'Send a new code');
  await enterCode();
  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

test('a new code can be sent every 30 seconds', async () => {
  const { submitEmail } = await openSignIn();
  await submitEmail();

  await advanceTime(29_000);
  expect(screen.getByText('Send a new code in 0:01')).toBeOnTheScreen();

  await advanceTime(1000);
  await pressControl('button', 'Send a new code');
  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  expect(screen.getByText(/^We sent a new code/)).toBeOnTheScreen();
});

test('after five wrong codes, the screen says how long to wait', async () => {
  const { submitEmail, enterCode } = await openSignIn();
  await submitEmail();

  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) await enterCode('000000');

  expect(screen.getByText('Too many wrong codes')).toBeOnTheScreen();
  expect(screen.getByText('Wait 10 minutes, then send a new code.')).toBeOnTheScreen();
  expect(screen.getByText('Send a new code in 10:00')).toBeOnTheScreen();
});

test('local links are uploaded only with consent, which can also be given later', async () => {
  const services = seedLinks(createLinkContents(2));
  const { api, submitEmail, enterCode } = await openSignIn(services);
  await submitEmail();
  await enterCode();

  expect(await screen.findByText('Upload 2 local links?')).toBeOnTheScreen();
  await pressControl('button', 'Keep local');
  expect(api.countCalls('putLink')).toBe(0);

  await pressControl('button', 'Upload 2 local links');
  await pressControl('button', 'Upload to my account');
  expect(api.countCalls('putLink')).toBe(2);
});
