import { MAX_NAME_LENGTH } from './limits';
import { truncateName } from './names';
import type { LinkPlan } from './schema';
import { getSiteLabel } from './sites';

const SEPARATOR = ' – ';

/** "A – B" from the site names. To fit `MAX_NAME_LENGTH`, the longer one is shortened first. */
export function createDefaultName({ siteA, siteB }: Pick<LinkPlan, 'siteA' | 'siteB'>): string {
  const maxLength = MAX_NAME_LENGTH - SEPARATOR.length;
  const labelB = getSiteLabel(siteB, 'B');
  const maxLengthA = Math.max(Math.floor(maxLength / 2), maxLength - labelB.length);
  const nameA = truncateName(getSiteLabel(siteA, 'A'), maxLengthA);
  return nameA + SEPARATOR + truncateName(labelB, maxLength - nameA.length);
}
