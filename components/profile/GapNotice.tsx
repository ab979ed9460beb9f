import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useProfileRequest } from '@/context/draftTerrain';

export function GapNotice(): ReactElement {
  const { retry } = useProfileRequest();
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title="The terrain data has gaps"
      message="The shaded parts may hide an obstruction. Check them on a map or on site."
      action={{ label: 'Load terrain again', onPress: retry }}
    />
  );
}
