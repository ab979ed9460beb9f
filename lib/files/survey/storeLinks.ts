import omit from 'lodash/omit';

import { createUniqueNames } from '@/lib/link/names';
import type { Link } from '@/lib/link/schema';
import type { LinkStore } from '@/lib/linkStore/linkStore';
import type { WriteResult } from '@/lib/storage/writeResult';

import { separateDuplicates } from './duplicates';
import { getLinkName, type SurveyLink } from './survey';

/** Saves those of `links` that are not saved yet. A name that is taken gets a number. */
export function storeLinks(
  store: LinkStore,
  links: readonly SurveyLink[],
): Promise<WriteResult<Link[]>> {
  const savedLinks = store.getLinks();
  const { newLinks } = separateDuplicates(links, savedLinks);
  const names = createUniqueNames(
    newLinks.map(getLinkName),
    savedLinks.map((link) => link.name),
  );
  return store.createLinks(
    newLinks.map((link, index) => ({ ...omit(link, 'provenance'), name: names[index] })),
  );
}
