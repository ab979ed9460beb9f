import fc from 'fast-check';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import type { LinkContent } from '@/lib/link/content';
import { MAX_MEASUREMENT_COUNT } from '@/lib/link/limits';
import { SITE_IDS } from '@/lib/link/sites';
import { getLinkVersion } from '@/lib/linkStore/linkRecord';
import type { Fault } from '@/test/fakeApi';
import {
  createClock,
  createCloud,
  createSignedInDevice,
  HOUR_MS,
  OTHER_EMAIL,
  syncDevices,
  type TestDevice,
} from '@/test/fixtures/devices';
import { changeSite, createMeasurement } from '@/test/fixtures/links';

// A low limit makes merges that exceed it, and removed measurements, frequent.
jest.mock('@/lib/link/limits', () => ({
  ...jest.requireActual('@/lib/link/limits'),
  MAX_MEASUREMENT_COUNT: 2,
}));

const PARAMETERS = { seed: 530, numRuns: Number(process.env.SYNC_SEQUENCE_COUNT ?? 150) };

const deviceIndexArbitrary = fc.nat(2);
const clockOffsetsArbitrary = fc.array(fc.constantFrom(0, HOUR_MS, -HOUR_MS), {
  minLength: 3,
  maxLength: 3,
});
// A clock that stands still makes ties in `updatedAt` frequent.
const tickArbitrary = fc.constantFrom(0, 1000);

const syncArbitrary = fc.record({
  type: fc.constant('sync' as const),
  deviceIndex: deviceIndexArbitrary,
  fault: fc.constantFrom(
    ...(['none', 'offline', 'lostRequest', 'lateRequest', 'lostResponse', 'crash'] as const),
  ),
  /** The number of storage writes that succeed before a crash. */
  writeCount: fc.nat(5),
  /** A device that syncs between this device's pull and its push. */
  interleavedIndex: deviceIndexArbitrary,
});

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    ...(['create', 'edit', 'edit', 'swap', 'measure', 'delete', 'restart', 'signIn'] as const),
  ),
  deviceIndex: deviceIndexArbitrary,
  linkIndex: fc.nat(2),
  siteId: fc.constantFrom(...SITE_IDS),
});

const stepsArbitrary = fc.array(fc.oneof(syncArbitrary, actionArbitrary), {
  maxLength: 40,
  size: 'max',
});

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;
type SyncStep = ValueOf<typeof syncArbitrary>;
type ActionStep = ValueOf<typeof actionArbitrary>;
type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** Each saved plan has its own `extraLossDb`, and each measurement its own id. */
function getPlanMarker(link: LinkContent) {
  return `plan ${link.extraLossDb}`;
}

function getMarkers(link: LinkContent) {
  const measurementMarkers = [link.siteA, link.siteB].flatMap(({ name, measurements = [] }) =>
    measurements.map(({ id }) => `measurement ${id} at ${name}`),
  );
  return [getPlanMarker(link), ...measurementMarkers];
}

async function createSimulation(clockOffsetsMs: number[], tickMs: number) {
  const cloud = createCloud(createClock(tickMs));
  const devices: TestDevice[] = [];
  for (const offsetMs of clockOffsetsMs) devices.push(await createSignedInDevice(cloud, offsetMs));
  const link = await devices[0].createLink();
  await syncDevices(...devices);
  return {
    cloud,
    devices,
    linkId: link.id,
    saveCount: 0,
    /** What was saved and that no user has replaced or deleted since. */
    expectedMarkers: new Set(getMarkers(link)),
    /** Requests that timed out on the device and have yet to reach the server. */
    lateRequests: [] as (() => Promise<unknown>)[],
  };
}

async function deliverLateRequests({ lateRequests }: Simulation) {
  for (const sendRequest of lateRequests.splice(0)) await sendRequest();
}

async function syncUntilCrash(device: TestDevice, writeCount: number) {
  const { storage } = device;
  const { writeItem } = storage;
  let remainingCount = writeCount;
  storage.writeItem = (key, value) => {
    storage.failures.write = remainingCount <= 0;
    remainingCount -= 1;
    return writeItem(key, value);
  };
  await device.syncLinks();
  storage.writeItem = writeItem;
  storage.failures.write = false;
  await device.restartApp();
}

function createUploadFault(simulation: Simulation, step: SyncStep): Fault {
  const { cloud, devices, lateRequests } = simulation;
  const isTimeout = step.fault === 'lostRequest' || step.fault === 'lateRequest';
  return {
    times: 1,
    problem: isTimeout ? { kind: 'timeout' } : undefined,
    losesResponse: step.fault === 'lostResponse',
    beforeRequest: async () => {
      await deliverLateRequests(simulation);
      if (step.fault === 'lateRequest') {
        const [{ method, args }] = devices[step.deviceIndex].api.calls.slice(-1);
        lateRequests.push(() => Reflect.apply(cloud.server.routes[method], null, args));
      }
      if (step.interleavedIndex !== step.deviceIndex) {
        await devices[step.interleavedIndex].syncLinks();
      }
    },
  };
}

async function runSyncStep(simulation: Simulation, step: SyncStep) {
  const device = simulation.devices[step.deviceIndex];
  device.api.setOnline(step.fault !== 'offline');
  device.api.addFault({ ...createUploadFault(simulation, step), method: 'putLink' });
  device.api.addFault({ ...createUploadFault(simulation, step), method: 'deleteLink' });
  await (step.fault === 'crash' ? syncUntilCrash(device, step.writeCount) : device.syncLinks());
  device.api.clearFaults();
  device.api.setOnline(true);
}

async function switchAccountAndBack(device: TestDevice) {
  await device.sessionStore.signOut();
  await device.signIn(OTHER_EMAIL);
  await device.syncLinks();
  await device.sessionStore.signOut();
  await device.signIn();
  await device.linkStore.claimUnownedLinks();
}

async function runActionStep(simulation: Simulation, step: ActionStep) {
  const { expectedMarkers } = simulation;
  const device = simulation.devices[step.deviceIndex];
  if (step.type === 'restart') return device.restartApp();
  if (step.type === 'signIn') return switchAccountAndBack(device);

  simulation.saveCount += 1;
  const extraLossDb = simulation.saveCount;
  const links = sortBy(device.getLinks(), 'extraLossDb', 'name');
  const link = links[step.linkIndex % links.length];
  if (step.type === 'create' || !link) {
    expectedMarkers.add(getPlanMarker(await device.createLink({ extraLossDb })));
  } else if (step.type === 'delete') {
    await device.linkStore.deleteLink(link.id);
    getMarkers(link).forEach((marker) => expectedMarkers.delete(marker));
  } else if (step.type === 'measure') {
    const previous = link[`site${step.siteId}`].measurements ?? [];
    const measurements = [createMeasurement(), ...previous].slice(0, MAX_MEASUREMENT_COUNT);
    const content = await device.editLink(link.id, changeSite(link, step.siteId, { measurements }));
    difference(getMarkers(link), getMarkers(content)).forEach((marker) =>
      expectedMarkers.delete(marker),
    );
    expectedMarkers.add(difference(getMarkers(content), getMarkers(link))[0]);
  } else {
    const sites = step.type === 'swap' ? { siteA: link.siteB, siteB: link.siteA } : {};
    expectedMarkers.delete(getPlanMarker(link));
    expectedMarkers.add(getPlanMarker(await device.editLink(link.id, { ...sites, extraLossDb })));
  }
}

/** Runs `steps`, then syncs without faults: to push, to resolve conflicts and to pull the copies. */
async function runSteps(simulation: Simulation, steps: (SyncStep | ActionStep)[]) {
  for (const step of steps) {
    await (step.type === 'sync' ? runSyncStep(simulation, step) : runActionStep(simulation, step));
  }
  await deliverLateRequests(simulation);
  const { devices } = simulation;
  await syncDevices(...devices, ...devices, ...devices);
}

function expectConvergence({ cloud, devices }: Simulation) {
  const serverLinks = sortBy(cloud.getLinks().map(getLinkVersion), 'id');
  expect(cloud.getLinks(OTHER_EMAIL)).toEqual([]);
  for (const device of devices) {
    const { records } = device.linkStore.getState();
    const links = records.map(({ link, remoteId }) => ({ ...getLinkVersion(link), id: remoteId }));
    expect(records.filter(({ link }) => link.syncState !== 'synced')).toEqual([]);
    expect(sortBy(links, 'id')).toEqual(serverLinks);
  }
}

test('three devices converge and keep every plan and measurement that no user replaced', () =>
  fc.assert(
    fc.asyncProperty(
      clockOffsetsArbitrary,
      tickArbitrary,
      stepsArbitrary,
      async (clockOffsetsMs, tickMs, steps) => {
        const simulation = await createSimulation(clockOffsetsMs, tickMs);

        await runSteps(simulation, steps);

        expectConvergence(simulation);
        const markers = simulation.cloud.getLinks().flatMap(getMarkers);
        expect(difference([...simulation.expectedMarkers], markers)).toEqual([]);
      },
    ),
    PARAMETERS,
  ));

test('of two concurrent edits, one becomes the link and the other its only conflict copy', () =>
  fc.assert(
    fc.asyncProperty(
      clockOffsetsArbitrary,
      tickArbitrary,
      fc.array(syncArbitrary),
      async (clockOffsetsMs, tickMs, steps) => {
        const simulation = await createSimulation(clockOffsetsMs, tickMs);
        await simulation.devices[0].editLink(simulation.linkId, { freqGHz: 11 });
        await simulation.devices[1].editLink(simulation.linkId, { freqGHz: 23 });

        await runSteps(simulation, steps);

        expectConvergence(simulation);
        const links = sortBy(simulation.cloud.getLinks(), 'name');
        expect(links).toMatchObject([{ id: simulation.linkId }, { name: 'Hill–Tower (conflict)' }]);
        expect(links.map((link) => link.freqGHz).sort()).toEqual([11, 23]);
      },
    ),
    PARAMETERS,
  ));

test('with one editing device, faults cause no conflict copy and revive no old version', () =>
  fc.assert(
    fc.asyncProperty(
      clockOffsetsArbitrary,
      tickArbitrary,
      stepsArbitrary,
      async (clockOffsetsMs, tickMs, steps) => {
        const simulation = await createSimulation(clockOffsetsMs, tickMs);
        const singleEditorSteps = steps
          .filter((step) => step.type !== 'signIn')
          .map((step) => (step.type === 'sync' ? step : { ...step, deviceIndex: 0 }));

        await runSteps(simulation, singleEditorSteps);

        const markers = simulation.cloud.getLinks().flatMap(getMarkers);
        expect(markers.sort()).toEqual([...simulation.expectedMarkers].sort());
      },
    ),
    PARAMETERS,
  ));
