import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { CALCULATOR_ACTION } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { useDraft } from '@/context/draft';
import { useClimateRequest, useProfileRequest } from '@/context/draftTerrain';
import type { AvailabilityStatus } from '@/lib/availability/analyzeAvailability';
import { describeTerrainProblem } from '@/lib/terrain/describeTerrainProblem';

import { useShowInputSheet } from './useShowInputSheet';

function ClimateNotice(): ReactElement {
  const showInputSheet = useShowInputSheet();
  const { status, problem, retry } = useClimateRequest();
  const isFetched = useDraft(({ plan }) => plan.climate !== undefined);
  const action = { label: 'Enter the climate', onPress: () => showInputSheet('climate') };

  if (isFetched) {
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title="A climate figure is not valid"
        action={action}
      />
    );
  }
  if (status !== 'unavailable') {
    return <Notice tone="neutral" icon={CloudDownload} title="Loading the climate…" />;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon={CloudOff}
        title="Climate unavailable"
        message={describeTerrainProblem(problem)}
        action={{ label: 'Try again', onPress: retry }}
      />
      <Button variant="secondary" {...action} />
    </>
  );
}

function ElevationNotice(): ReactElement {
  const { status } = useProfileRequest();
  if (status === 'loading' || status === 'downloading') {
    return <Notice tone="neutral" icon={CloudDownload} title="Loading terrain…" />;
  }
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title="Ground elevations missing"
      message="Multipath depends on the height above sea level. Enter the ground elevation of both sites."
      action={CALCULATOR_ACTION}
    />
  );
}

export function InvalidTargetNotice(): ReactElement {
  const showInputSheet = useShowInputSheet();
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title="The target is not valid"
      action={{ label: 'Correct the target', onPress: () => showInputSheet('target') }}
    />
  );
}

const NOTICES: Record<AvailabilityStatus, ReactNode> = {
  ready: null,
  // The summary asks for the threshold with a field.
  noThreshold: null,
  noClimate: <ClimateNotice />,
  noElevation: <ElevationNotice />,
  incomplete: (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title="A field is empty or not valid"
      message="Correct it to see the availability."
      action={CALCULATOR_ACTION}
    />
  ),
  blocked: (
    <Notice
      tone="danger"
      icon={CircleX}
      title="The path is blocked"
      message="Availability can only be predicted with a line of sight. Raise an antenna or move a site."
      action={{ label: 'Open the path profile', onPress: () => router.navigate('/profile') }}
    />
  ),
  noMargin: (
    <Notice
      tone="danger"
      icon={CircleX}
      title="The link fails even in clear air"
      message="The expected level is below the receiver threshold. Use larger antennas, more power or a shorter path."
    />
  ),
};

/** Why the link has no availability figure, and what to do about it. */
export function StatusNotice({ status }: { status: AvailabilityStatus }): ReactNode {
  return NOTICES[status];
}
