import Earth from 'lucide-react-native/icons/earth';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';

import type { MenuItem } from '@/components/ui/useShowMenu';
import { useShowToast } from '@/components/ui/useShowToast';
import { useDraftActions } from '@/context/draft';
import { createContentFromDraft } from '@/lib/draft/draftContent';
import type { LinkContent } from '@/lib/link/content';

import { useFileExporter } from './useFileExporter';

/** `getLink` is called on a press. It returns null to cancel the export. */
function useExportMenuItems(getLink: () => LinkContent | null): MenuItem[] {
  const { exportReport, exportKml, exportCsv } = useFileExporter();
  const createHandler = (exportLink: (link: LinkContent) => void) => (): void => {
    const link = getLink();
    if (link) exportLink(link);
  };
  return [
    { label: 'Export PDF report', icon: FileText, onPress: createHandler(exportReport) },
    {
      label: 'Export KML for Google Earth',
      icon: Earth,
      onPress: createHandler((link) => exportKml(link.name, [link])),
    },
    {
      label: 'Export CSV',
      icon: FileSpreadsheet,
      onPress: createHandler((link) => exportCsv(link.name, [link])),
    },
  ];
}

export function useLinkExportMenuItems(link: LinkContent): MenuItem[] {
  return useExportMenuItems(() => link);
}

/** Exports the link that is open in the Calculator, with its unsaved edits. */
export function useDraftExportMenuItems(): MenuItem[] {
  const { getDraft } = useDraftActions();
  const showToast = useShowToast();
  return useExportMenuItems(() => {
    const content = createContentFromDraft(getDraft());
    if (content) return content;
    showToast({
      tone: 'danger',
      message: 'Fill in both sites and correct any marked field before you export.',
    });
    return null;
  });
}
