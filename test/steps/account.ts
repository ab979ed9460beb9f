import { writeSession } from '@/lib/session/sessionStorage';
import { createFakeApi } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakes/services';
import { createCloud, createSignedInDevice, EMAIL } from '@/test/fixtures/devices';

/** The services of a device that is signed in, and `tablet`, another device of the same account. */
export async function createSignedInServices() {
  const cloud = createCloud(() => Date.now());
  const services = createFakeServices(createFakeApi(cloud.server));
  const session = cloud.server.accounts.createSession(EMAIL);
  await writeSession(services, session);
  return { services, session, cloud, tablet: await createSignedInDevice(cloud) };
}
