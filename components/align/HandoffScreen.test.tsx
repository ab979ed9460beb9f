import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { decodeHandoffCode, encodeHandoffUrl, extractHandoffCode } from '@/lib/align/handoffUrl';
import {
  createFakeServices,
  createOfflineServices,
  type FakeServices,
} from '@/test/fakes/services';
import { createTestHandoff, getHandoffRoute } from '@/test/fixtures/align';
import { advanceTime, renderApp } from '@/test/renderApp';
import { renderAlign } from '@/test/steps/align';
import { fillFields } from '@/test/steps/calculator';
import { openLink, pressControl, readStoredLinks, saveDraftAs } from '@/test/steps/links';

const SENDER_TILT = 'Tilt: 0.10° DOWN';
const OWN_TILT = 'Tilt: 0.04° DOWN';
const SENDER_LEVEL = 'Sender’s expected: −51.25 dBm';

async function openHandoff(handoff = createTestHandoff(), services = createOfflineServices()) {
  const app = await renderApp({ initialUrl: getHandoffRoute(handoff), services });
  await pressControl('button', 'Open and align');
  await advanceTime(50);
  return app;
}

async function sendMessage({ share }: FakeServices) {
  await pressControl('button', 'Send to the other crew');
  return share.shareText.mock.calls[0][0];
}

test('the message gives the figures of the far end, and a URL with the sender’s k', async () => {
  const message = await sendMessage((await renderAlign()).services);

  expect(message).toMatch(
    /^Hill–Tower\nAt Tower: 0.00000, 0.10000\nTowards Hill\nAzimuth: 270.00° true/,
  );
  expect(message).toMatch(/\nExpected level: -42\.\d\d dBm\n/);
  expect(decodeHandoffCode(extractHandoffCode(message))).toMatchObject({
    value: { siteId: 'B', calculationSettings: { kFactor: 4 / 3 }, expectedLevel: { caveats: [] } },
  });
});

test('an offline receiver sees the sender’s figures at the far end, with unchanged settings', async () => {
  const { services, getPathname } = await openHandoff();

  expect(getPathname()).toBe('/align');
  expect(screen.getByRole('radio', { name: 'At Tower' })).toBeChecked();
  expect(screen.getByLabelText(SENDER_TILT)).toBeOnTheScreen();
  expect(screen.getByLabelText(SENDER_LEVEL)).toBeOnTheScreen();
  expect(services.storage.items.has('settings')).toBe(false);
});

test('the sender’s figures survive saving under another name and a restart', async () => {
  const { restartApp } = await openHandoff();
  await pressControl('button', 'Back');
  await saveDraftAs('Job 17');

  await restartApp();
  await openLink('Job 17');
  await pressControl('button', 'Align on site');

  expect(screen.getByLabelText(SENDER_TILT)).toBeOnTheScreen();
  expect(screen.getByLabelText(SENDER_LEVEL)).toBeOnTheScreen();
});

test('Record saves a received plan with the sender’s expected level', async () => {
  const { services } = await openHandoff();

  await fillFields({ 'Measured level': '-52' });
  await pressControl('button', 'Record at Tower');

  expect(await readStoredLinks(services)).toMatchObject([
    { name: 'Hill–Tower', siteB: { measurements: [{ rxDbm: -52, expectedRxDbm: -51.25 }] } },
  ]);
  expect(screen.getByLabelText(SENDER_LEVEL)).toBeOnTheScreen();
});

test('changing an input ends the sender’s figures', async () => {
  await openHandoff();
  await pressControl('button', 'Back');

  await fillFields({ Frequency: '23' });
  await pressControl('button', 'Align on site');

  expect(screen.getByLabelText(OWN_TILT)).toBeOnTheScreen();
  expect(screen.queryByLabelText(SENDER_LEVEL)).toBeNull();
});

test('the receiver can return to their own figures', async () => {
  await openHandoff();

  await pressControl('button', 'Use my own figures');

  expect(screen.getByLabelText(OWN_TILT)).toBeOnTheScreen();
});

test('a level checked against terrain here replaces one that the sender could not check', async () => {
  const handoff = createTestHandoff({
    expectedLevel: { rxDbm: -51.25, caveats: ['terrainNotChecked'] },
  });
  await openHandoff(handoff, createFakeServices());

  expect(screen.getByLabelText(/^Expected on site: −42\./)).toBeOnTheScreen();
  expect(screen.getByLabelText(SENDER_TILT)).toBeOnTheScreen();
});

test('a receiver who has the link records into it, not into a duplicate', async () => {
  const { services } = await renderAlign();
  const code = extractHandoffCode(await sendMessage(services));

  await act(async () => router.navigate(`/plan?code=${code}`));
  expect(screen.getByText('You already have this link')).toBeOnTheScreen();
  await pressControl('button', 'Open and align');
  await fillFields({ 'Measured level': '-44' });
  await pressControl('button', 'Record at Tower');

  expect(await readStoredLinks(services)).toMatchObject([
    { siteB: { measurements: [{ rxDbm: -44 }] } },
  ]);
});

test('unsaved work stays when the user declines to replace it', async () => {
  const { services } = await renderApp();
  await fillFields({ Frequency: '23' });

  await act(async () => router.navigate(getHandoffRoute(createTestHandoff())));
  await pressControl('button', 'Open and align');
  await pressControl('button', 'Cancel');
  await pressControl('button', 'Not now');

  expect(screen.getByLabelText('Frequency')).toHaveDisplayValue('23');
  expect(services.storage.items.has('senderFigures')).toBe(false);
});

test('a truncated URL is reported, and pasting the whole message recovers', async () => {
  const handoff = createTestHandoff();
  const { services } = await renderApp({ initialUrl: getHandoffRoute(handoff).slice(0, -20) });
  expect(screen.getByText('This link is damaged')).toBeOnTheScreen();

  services.clipboard.readText.mockResolvedValue(`At Tower\n${encodeHandoffUrl(handoff)}`);
  await pressControl('button', 'Paste a plan from a crew');

  expect(screen.getByLabelText(SENDER_LEVEL)).toBeOnTheScreen();
});

test('pasting text without a URL from the Calculator’s menu says what to copy', async () => {
  await renderApp();

  await pressControl('button', 'Link actions');
  await pressControl('menuitem', 'Paste a plan from a crew');

  expect(screen.getByText('No Clearhop link to paste')).toBeOnTheScreen();
});
