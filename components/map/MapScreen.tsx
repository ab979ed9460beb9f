import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useDraftPath } from '@/context/draft';
import { useServices } from '@/context/services';

import { LinkMap } from './LinkMap';
import { MapProfileCard } from './MapProfileCard';

function MissingKeyScreen(): ReactElement {
  const path = useDraftPath();
  return (
    <TabScreen title="Map">
      <ScreenScrollView>
        <EmptyState
          icon={MapIcon}
          title="This build has no map"
          message="It was made without a Google Maps key. Ask whoever supplied the app for a build with one. Everything else works."
        />
        {path && <MapProfileCard path={path} />}
      </ScreenScrollView>
    </TabScreen>
  );
}

export function MapScreen(): ReactElement {
  const { MapView } = useServices();
  return MapView ? <LinkMap MapView={MapView} /> : <MissingKeyScreen />;
}
