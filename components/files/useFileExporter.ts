import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import chunk from 'lodash/chunk';

import { useShowToast } from '@/components/ui/useShowToast';
import { useServices } from '@/context/services';
import { useSettings } from '@/context/settings';
import type { AnalyzedLink } from '@/lib/files/analyzedLink';
import { writeBackup } from '@/lib/files/backup';
import { createFileName } from '@/lib/files/export/fileName';
import { writeCsv } from '@/lib/files/export/writeCsv';
import { writeKml } from '@/lib/files/export/writeKml';
import { writeReport } from '@/lib/files/report/writeReport';
import { analyzeLink } from '@/lib/link/analyzeLink';
import type { LinkContent } from '@/lib/link/content';
import type { Link, Radio } from '@/lib/link/schema';
import type { FileStorage } from '@/lib/storage/fileStorage';
import type { Profile } from '@/lib/terrain/profile';
import { readProfile } from '@/lib/terrain/profileFiles';
import { createPathKey } from '@/lib/terrain/queries';

/** Each function opens the share sheet, and reports a failure with a toast. */
interface FileExporter {
  exportReport: (link: LinkContent) => void;
  exportKml: (title: string, links: readonly LinkContent[]) => void;
  exportCsv: (title: string, links: readonly LinkContent[]) => void;
  exportBackup: (title: string, links: readonly Link[], radios: readonly Radio[]) => void;
}

const MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  kml: 'application/vnd.google-earth.kml+xml',
};

/** From this many links, the analysis takes long enough on a phone to need a message. */
const MIN_SLOW_LINK_COUNT = 30;
/** The screen responds between batches. Reading one link at a time would wait for a render each. */
const BATCH_SIZE = 20;

/** The Calculator's profile comes first, so that an export agrees with the screen. */
async function findProfile(
  queryClient: QueryClient,
  files: FileStorage,
  link: LinkContent,
): Promise<Profile | null> {
  return (
    queryClient.getQueryData<Profile>(createPathKey('profile', link)) ?? readProfile(files, link)
  );
}

export function useFileExporter(): FileExporter {
  const { files, profileFiles } = useServices();
  const settings = useSettings();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  async function loadAnalysis(link: LinkContent): Promise<AnalyzedLink> {
    const profile = await findProfile(queryClient, profileFiles, link);
    return { link, analysis: analyzeLink(link, profile, settings) };
  }

  async function analyzeLinks(links: readonly LinkContent[]): Promise<AnalyzedLink[]> {
    if (links.length >= MIN_SLOW_LINK_COUNT) {
      showToast({ tone: 'info', message: `Preparing ${links.length} links…` });
    }
    const analyzedLinks: AnalyzedLink[] = [];
    for (const batch of chunk(links, BATCH_SIZE)) {
      analyzedLinks.push(...(await Promise.all(batch.map(loadAnalysis))));
    }
    return analyzedLinks;
  }

  function runExport(share: () => Promise<void>): void {
    share().catch(() =>
      showToast({
        tone: 'danger',
        message: 'The file could not be shared. Check the free storage and try again.',
      }),
    );
  }

  function shareFile(
    title: string,
    extension: keyof typeof MIME_TYPES,
    text: string,
  ): Promise<void> {
    return files.shareFile({
      fileName: createFileName(title, extension),
      mimeType: MIME_TYPES[extension],
      text,
    });
  }

  return {
    exportReport: (link) =>
      runExport(async () => {
        const analyzedLink = await loadAnalysis(link);
        const html = writeReport({ ...analyzedLink, settings, time: new Date() });
        await files.sharePdf({ fileName: createFileName(link.name, 'pdf'), html });
      }),
    exportKml: (title, links) =>
      runExport(async () => shareFile(title, 'kml', writeKml(title, await analyzeLinks(links)))),
    exportCsv: (title, links) =>
      runExport(async () => shareFile(title, 'csv', writeCsv(await analyzeLinks(links)))),
    exportBackup: (title, links, radios) =>
      runExport(async () => shareFile(title, 'json', writeBackup(links, radios, new Date()))),
  };
}
