import pick from 'lodash/pick';
import type { z } from 'zod';

import { hasSameInputs } from './hasSameInputs';
import { linkPlanSchema, nameSchema } from './schema';

export const linkContentSchema = linkPlanSchema.safeExtend({ name: nameSchema });

/** The part of a saved link that the user edits. Every `Link` is also a `LinkContent`. */
export type LinkContent = z.infer<typeof linkContentSchema>;

const CONTENT_KEYS = linkContentSchema.keyof().options;

/** Drops the id, times and sync state of a `Link`. */
export function getLinkContent(link: LinkContent): LinkContent {
  return pick(link, CONTENT_KEYS);
}

/** Whether the name and the user's inputs are equal. */
export function hasSameContent(first: LinkContent, second: LinkContent): boolean {
  return first.name === second.name && hasSameInputs(first, second);
}
