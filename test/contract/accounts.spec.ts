import { expect, test } from '@playwright/test';

import { createUniqueEmail } from '@/test/browser/mailbox';
import { createFailure, createRejection, createSuccess } from '@/test/fakeApi/results';
import { unwrapResult } from '@/test/unwrapResult';

import { describeContract } from './describeContract';

const UNAUTHORIZED = createFailure({ kind: 'unauthorized' });
const ACCOUNT_DELETED = createFailure({ kind: 'accountDeleted' });

describeContract(({ api, requestCode, signIn, setCloudEnabled }) => {
  test('an address in another letter case and with spaces is the same account', async () => {
    const { email, userId } = await signIn();

    const result = await api.verifyCode(` ${email.toUpperCase()} `, await requestCode(email));

    expect(result).toEqual(createSuccess({ userId, email, accessToken: expect.any(String) }));
  });

  test('of concurrent uses of one code, exactly one signs in', async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);

    const results = await Promise.all([api.verifyCode(email, code), api.verifyCode(email, code)]);

    expect(results.filter((result) => !result.ok)).toEqual([createRejection('invalid_code')]);
  });

  test('five wrong codes block the right one, also after a resend', async () => {
    const email = createUniqueEmail();
    const wrongCode = (await requestCode(email)) === '000000' ? '000001' : '000000';
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      expect(await api.verifyCode(email, wrongCode)).toEqual(createRejection('invalid_code'));
    }

    const result = await api.verifyCode(email, await requestCode(email));

    expect(result).toMatchObject({ problem: { kind: 'tooManyAttempts' } });
  });

  test('a malformed token is unauthorized', async () => {
    expect(await api.getLinkChanges('malformed', null)).toEqual(UNAUTHORIZED);
  });

  test('signing out revokes that token and no other', async () => {
    const phone = await signIn();
    const tablet = await signIn(phone.email);

    await unwrapResult(api.signOut(phone.accessToken));

    expect(await api.getLinkChanges(phone.accessToken, null)).toEqual(UNAUTHORIZED);
    expect(await api.getLinkChanges(tablet.accessToken, null)).toMatchObject({ ok: true });
  });

  test('deleting an account revokes all its tokens, and its address starts a new one', async () => {
    const phone = await signIn();
    const tablet = await signIn(phone.email);

    await unwrapResult(api.deleteAccount(phone.accessToken));

    expect(await api.getLinkChanges(tablet.accessToken, null)).toEqual(ACCOUNT_DELETED);
    expect((await signIn(phone.email)).userId).not.toBe(phone.userId);
  });

  test.describe('with cloud saving switched off', () => {
    test.afterEach(() => setCloudEnabled(true));

    test('sign-in and links are refused, while terrain and sign-out work', async () => {
      const { email, accessToken } = await signIn();

      await setCloudEnabled(false);

      await expect.poll(api.getConfig).toEqual(createSuccess({ cloudEnabledRemote: false }));
      expect(await api.requestCode(email)).toEqual(createRejection('cloud_disabled'));
      expect(await api.getLinkChanges(accessToken, null)).toEqual(
        createRejection('cloud_disabled'),
      );
      expect(await api.getElevation({ lat: 36.3, lng: -84.2 })).toMatchObject({ ok: true });
      expect(await api.signOut(accessToken)).toMatchObject({ ok: true });
    });
  });
});
