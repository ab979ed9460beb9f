import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Earth from 'lucide-react-native/icons/earth';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import type { MenuItem } from '@/components/ui/useShowMenu';
import { useLinks, useLinkStore } from '@/context/links';
import { useRadios } from '@/context/radios';

import { useFileExporter } from './useFileExporter';

function createDatedTitle(subject: string): string {
  return `Clearhop ${subject} ${format(new Date(), 'yyyy-MM-dd')}`;
}

/** The menu of the Links screen. */
export function useLinksFileMenuItems(): MenuItem[] {
  // Terrain can arrive while the menu is open, so the links are read on the press.
  const { getLinks } = useLinkStore();
  const hasLinks = useLinks().length > 0;
  const radios = useRadios();
  const { exportCsv, exportKml, exportBackup } = useFileExporter();
  return [
    {
      label: 'Import links or sites',
      detail: 'From CSV, Excel, KML or KMZ',
      icon: FileInput,
      onPress: () => router.push('/import'),
    },
    {
      label: 'Export all as CSV',
      detail: 'Inputs and results, for a spreadsheet',
      icon: FileSpreadsheet,
      isDisabled: !hasLinks,
      onPress: () => exportCsv(createDatedTitle('links'), getLinks()),
    },
    {
      label: 'Export all as KML',
      detail: 'Masts and beams, for Google Earth',
      icon: Earth,
      isDisabled: !hasLinks,
      onPress: () => exportKml(createDatedTitle('links'), getLinks()),
    },
    {
      label: 'Back up links and radios',
      icon: Archive,
      isDisabled: !hasLinks && radios.length === 0,
      onPress: () => exportBackup(createDatedTitle('backup'), getLinks(), radios),
    },
    {
      label: 'Restore a backup',
      icon: ArchiveRestore,
      onPress: () => router.push('/import?mode=restore'),
    },
  ];
}
