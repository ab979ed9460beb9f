import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import type { LinkInput } from '@/lib/api/types';
import { createRejection, createSuccess } from '@/test/fakeApi/results';
import { createCompleteLinkContent, createLinkContent } from '@/test/fixtures/links';
import { unwrapResult } from '@/test/unwrapResult';

import { describeContract } from './describeContract';

const NO_BASE = '1970-01-01T00:00:00.000Z';
const EARLIER = '2026-03-01T11:59:59.999Z';
const CREATED = '2026-03-01T12:00:00.000Z';
const LATER = '2026-03-01T12:00:00.001Z';
const LATEST = '2026-03-01T12:00:00.002Z';

function createInput(changes: Partial<LinkInput> = {}): LinkInput {
  const times = { createdAt: CREATED, updatedAt: CREATED };
  return { ...createLinkContent(), id: randomUUID(), ...times, ...changes };
}

describeContract(({ api, linkNotifier, signIn }) => {
  async function createAccountWithLink(link = createInput()) {
    const { accessToken: token, userId, email } = await signIn();
    const entry = await unwrapResult(api.putLink(token, link, NO_BASE));
    return { token, userId, email, link, entry };
  }

  async function pullEntries(token: string, cursor: string | null = null) {
    return (await unwrapResult(api.getLinkChanges(token, cursor))).links;
  }

  test('a link with every field comes back exactly as it was sent', async () => {
    const link = createInput(createCompleteLinkContent());

    const { token, userId, entry } = await createAccountWithLink(link);

    expect(entry).toEqual({ ...link, ownerId: userId, deletedAt: null });
    expect(await pullEntries(token)).toEqual([entry]);
  });

  test('a cursor selects by the order of writes, not by updatedAt', async () => {
    const { token } = await createAccountWithLink();
    const { cursor } = await unwrapResult(api.getLinkChanges(token, null));
    expect(await pullEntries(token, cursor)).toEqual([]);

    const lateLink = createInput({ updatedAt: EARLIER });
    await api.putLink(token, lateLink, NO_BASE);

    expect(await pullEntries(token, cursor)).toMatchObject([{ id: lateLink.id }]);
  });

  for (const [title, updatedAt, baseUpdatedAt, expectedFreqGHz] of [
    ['a later write replaces the link', LATER, CREATED, 23],
    ['an earlier write returns the stored link', EARLIER, CREATED, 18],
    ['a tie returns the stored link', CREATED, CREATED, 18],
    ['a later write on another base returns the stored link', LATER, EARLIER, 18],
    ['a second creation returns the stored link', LATER, NO_BASE, 18],
  ] as const) {
    test(title, async () => {
      const { token, link } = await createAccountWithLink();

      const result = await api.putLink(token, { ...link, freqGHz: 23, updatedAt }, baseUpdatedAt);

      expect(result).toMatchObject({ value: { freqGHz: expectedFreqGHz } });
      expect(await pullEntries(token)).toMatchObject([{ freqGHz: expectedFreqGHz }]);
    });
  }

  test('a delete, also when repeated, leaves a tombstone without content', async () => {
    const { token, link } = await createAccountWithLink();
    const tombstone = { id: link.id, updatedAt: LATER, deletedAt: LATER };

    expect(await api.deleteLink(token, tombstone, CREATED)).toEqual(createSuccess(tombstone));
    expect(await api.deleteLink(token, tombstone, CREATED)).toEqual(createSuccess(tombstone));
    expect(await pullEntries(token)).toEqual([tombstone]);
  });

  test('a delete on another base returns the stored link', async () => {
    const { token, link, entry } = await createAccountWithLink();

    const result = await api.deleteLink(token, { id: link.id, deletedAt: LATER }, EARLIER);

    expect(result).toEqual(createSuccess(entry));
  });

  test('only a later write revives a deleted link', async () => {
    const { token, link } = await createAccountWithLink();
    await api.deleteLink(token, { id: link.id, deletedAt: LATER }, CREATED);

    const staleResult = await api.putLink(token, link, LATER);
    const laterResult = await api.putLink(token, { ...link, updatedAt: LATEST }, LATER);

    expect(staleResult).toMatchObject({ value: { deletedAt: LATER } });
    expect(laterResult).toMatchObject({ value: { deletedAt: null } });
  });

  test('a time an hour ahead is refused with a server time that is accepted', async () => {
    const { token, link } = await createAccountWithLink();
    const updatedAt = new Date(Date.now() + 3_600_000).toISOString();

    const result = await api.putLink(token, { ...link, updatedAt }, CREATED);

    assert(!result.ok && result.problem.kind === 'clockAhead');
    const restampedLink = { ...link, updatedAt: result.problem.serverTime };
    expect(await api.putLink(token, restampedLink, CREATED)).toMatchObject({
      value: restampedLink,
    });
  });

  test('another account can neither read, replace nor delete a link by its id', async () => {
    const { token, link, entry } = await createAccountWithLink();
    const { accessToken: otherToken } = await signIn();

    expect(await pullEntries(otherToken)).toEqual([]);
    await api.putLink(otherToken, { ...link, freqGHz: 23, updatedAt: LATER }, CREATED);
    await api.deleteLink(otherToken, { id: link.id, deletedAt: LATEST }, LATER);

    expect(await pullEntries(token)).toEqual([entry]);
  });

  test('at 499 links, one of two concurrent creations is refused, and edits still work', async () => {
    const { token, link } = await createAccountWithLink();
    const createLink = () => api.putLink(token, createInput(), NO_BASE);
    for (let linkCount = 1; linkCount < 499; linkCount += 1) await unwrapResult(createLink());

    const results = await Promise.all([createLink(), createLink()]);
    const editResult = await api.putLink(token, { ...link, updatedAt: LATER }, CREATED);

    expect(results.filter((result) => !result.ok)).toEqual([createRejection('link_limit_reached')]);
    expect(editResult).toMatchObject({ value: { updatedAt: LATER } });
  });

  test('each write notifies the account’s other device', async () => {
    const { token, email } = await createAccountWithLink();
    const tablet = await signIn(email);
    let noticeCount = 0;
    const unsubscribe = linkNotifier.subscribe(tablet.accessToken, () => (noticeCount += 1));

    try {
      // Connecting gives at most one notice, and a write before the connection gives none.
      await expect(async () => {
        await api.putLink(token, createInput(), NO_BASE);
        expect(noticeCount).toBeGreaterThanOrEqual(2);
      }).toPass({ timeout: 30_000 });
    } finally {
      unsubscribe();
    }
  });
});
