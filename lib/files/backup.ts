import attempt from 'lodash/attempt';
import { z } from 'zod';

import type { ParseResult } from '@/lib/input/parseResult';
import { linkContentSchema } from '@/lib/link/content';
import { type Link, linkSchema, type Radio, radioSchema } from '@/lib/link/schema';

const BACKUP_FORMAT = 'clearhop-backup';
const BACKUP_VERSION = 1;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number() });

/** The account and the sync state belong to a device, so a backup omits them. */
const { id, createdAt, updatedAt } = linkSchema.shape;

const backupSchema = headerSchema.extend({
  version: z.literal(BACKUP_VERSION),
  createdAt,
  links: z
    .array(linkContentSchema.safeExtend({ id, createdAt, updatedAt }))
    .refine((links) => new Set(links.map((link) => link.id)).size === links.length),
  radios: z.array(radioSchema),
});

export type Backup = z.infer<typeof backupSchema>;

export function writeBackup(links: readonly Link[], radios: readonly Radio[], time: Date): string {
  const backup = backupSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: time.toISOString(),
    links,
    radios,
  });
  return JSON.stringify(backup);
}

export function readBackup(text: string): ParseResult<Backup> {
  const json: unknown = attempt(JSON.parse, text);
  const backup = backupSchema.safeParse(json);
  if (backup.success) return { ok: true, value: backup.data };

  if ((headerSchema.safeParse(json).data?.version ?? 0) > BACKUP_VERSION) {
    return { ok: false, error: 'This backup is from a newer Clearhop. Update the app first.' };
  }
  return text.includes(BACKUP_FORMAT)
    ? { ok: false, error: 'This backup is incomplete or was edited. Use another copy of it.' }
    : { ok: false, error: 'This JSON file is not a Clearhop backup.' };
}
