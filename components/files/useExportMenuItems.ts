import Earth from 'lucide-react-native/icons/earth';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';

import type { MenuItem } from '@/components/ui/useShowMenu';
import { useShowToast } from '@/components/ui/useShowToast';
import { useDraftActions } from '@/context/draft';
import { createContentFromDraft } from '@/lib/draft/draftContent';
import type { LinkContent } from '@/lib/link/content';

import { useFileExporter } from './useFileExporter';

/** Called on a press. Returns null to cancel the export. */
type GetLink = () => LinkContent | null;

function createPressHandler(getLink: GetLink, exportLink: (link: LinkContent) => void): () => void {
  return () => {
    const link = getLink();
    if (link) exportLink(link);
  };
}

function useReportMenuItem(getLink: GetLink): MenuItem {
  const { exportReport } = useFileExporter();
  return {
    label: 'Export PDF report',
    icon: FileText,
    onPress: createPressHandler(getLink, exportReport),
  };
}

function useExportMenuItems(getLink: GetLink): MenuItem[] {
  const { exportKml, exportCsv } = useFileExporter();
  return [
    useReportMenuItem(getLink),
    {
      label: 'Export KML for Google Earth',
      icon: Earth,
      onPress: createPressHandler(getLink, (link) => exportKml(link.name, [link])),
    },
    {
      label: 'Export CSV',
      icon: FileSpreadsheet,
      onPress: createPressHandler(getLink, (link) => exportCsv(link.name, [link])),
    },
  ];
}

/** Reads the link that is open in the Calculator, with its unsaved edits. */
function useGetDraftLink(): GetLink {
  const { getDraft } = useDraftActions();
  const showToast = useShowToast();
  return () => {
    const content = createContentFromDraft(getDraft());
    if (content) return content;
    showToast({
      tone: 'danger',
      message: 'Fill in both sites and correct any marked field before you export.',
    });
    return null;
  };
}

export function useLinkExportMenuItems(link: LinkContent): MenuItem[] {
  return useExportMenuItems(() => link);
}

export function useDraftExportMenuItems(): MenuItem[] {
  return useExportMenuItems(useGetDraftLink());
}

export function useDraftReportMenuItem(): MenuItem {
  return useReportMenuItem(useGetDraftLink());
}
