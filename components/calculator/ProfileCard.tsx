import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenDraft } from '@/components/draft/useOpenDraft';
import { ClearanceBadge } from '@/components/profile/ClearanceBadge';
import { ProfileChart } from '@/components/profile/ProfileChart';
import { ProfilePlaceholder } from '@/components/profile/ProfilePlaceholder';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { KeyFigures } from '@/components/ui/KeyFigures';
import { LinkIllustration } from '@/components/ui/LinkIllustration';
import { Text } from '@/components/ui/Text';
import { useDeferredAnalysis } from '@/context/analysis';
import { useSettings } from '@/context/settings';
import { getClearanceStatus, type PathAnalysis } from '@/lib/clearance/pathAnalysis';
import { SAMPLE_DRAFT } from '@/lib/draft/draft';

import { listKeyFigures } from './keyFigures';
import { LevelCaveats } from './LevelCaveats';
import { PathRemarks } from './PathRemarks';

const HEADER_HEIGHT_PT = 48;
const CHART_HEIGHT_PT = 132;

/** The distance from the top of the card to the digits of its key figures. */
export const KEY_FIGURES_OFFSET_PT = HEADER_HEIGHT_PT + CHART_HEIGHT_PT + 32;

/** As tall as `PathPreview`, so that the fields stay still while coordinates are typed. */
function EmptyPathPreview(): ReactElement {
  const openDraft = useOpenDraft();
  return (
    <View
      className="items-center justify-center px-4 pt-3"
      style={{ minHeight: HEADER_HEIGHT_PT + CHART_HEIGHT_PT }}
    >
      <LinkIllustration />
      <Text variant="cardTitle" className="pt-3 text-center">
        Enter two sites to see the path
      </Text>
      <Button
        variant="link"
        label="Open a sample link"
        onPress={() => void openDraft(SAMPLE_DRAFT)}
      />
    </View>
  );
}

function PathPreview({ pathAnalysis }: { pathAnalysis: PathAnalysis | null }): ReactElement {
  return (
    <>
      <View
        className="flex-row items-center justify-between px-3.5 pt-1"
        style={{ minHeight: HEADER_HEIGHT_PT }}
      >
        <ClearanceBadge status={getClearanceStatus(pathAnalysis)} wording="long" />
        <Button
          variant="link"
          label="Profile"
          trailingIcon={ChevronRight}
          onPress={() => router.navigate('/profile')}
        />
      </View>
      {pathAnalysis ? (
        <ProfileChart pathAnalysis={pathAnalysis} height={CHART_HEIGHT_PT} />
      ) : (
        <ProfilePlaceholder height={CHART_HEIGHT_PT} />
      )}
    </>
  );
}

/** The first card of the Calculator: profile, clearance status and three key figures. */
export function ProfileCard(): ReactElement {
  const settings = useSettings();
  const analysis = useDeferredAnalysis();
  const { results, pathAnalysis } = analysis;
  const hasPath = results.distanceKm !== null;
  return (
    <Card variant="flush">
      {!hasPath ? <EmptyPathPreview /> : <PathPreview pathAnalysis={pathAnalysis} />}
      <View className="gap-2 px-4 pb-3.5 pt-3">
        <KeyFigures figures={listKeyFigures(analysis, settings)} />
        {!hasPath && (
          <InlineMessage tone="neutral" message="Type or paste coordinates in any format." />
        )}
        {pathAnalysis && <PathRemarks pathAnalysis={pathAnalysis} />}
        <LevelCaveats />
      </View>
    </Card>
  );
}
