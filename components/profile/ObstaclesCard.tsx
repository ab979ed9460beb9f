import sortBy from 'lodash/sortBy';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import Trees from 'lucide-react-native/icons/trees';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import type { ReactElement } from 'react';
import { v4 as createRandomUuid } from 'uuid';

import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, RowList } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useDraft } from '@/context/draft';
import { useSettings } from '@/context/settings';
import { useShowSheet } from '@/context/sheets';
import { describePathOffset } from '@/lib/clearance/obstacleForm';
import { locateObstacle, OBSTACLE_KIND_LABELS } from '@/lib/clearance/obstacles';
import type { LocatedObstacle } from '@/lib/clearance/pathAnalysis';
import { formatCompactHeight, formatDistance } from '@/lib/format/figures';
import { getEntryValue } from '@/lib/input/numberEntry';
import { MAX_OBSTACLE_COUNT } from '@/lib/link/limits';
import type { Path } from '@/lib/link/sites';

import { ObstacleSheet } from './ObstacleSheet';

const ICONS = { trees: Trees, building: Building, other: UtilityPole };

function ObstacleRow({
  obstacle,
  distKm,
  offsetM,
  isOnPath,
  onPress,
}: LocatedObstacle & { onPress: () => void }): ReactElement {
  const settings = useSettings();
  const hasLargeText = useHasLargeText();
  const rowProps = {
    icon: ICONS[obstacle.kind],
    label: `${OBSTACLE_KIND_LABELS[obstacle.kind]}, ${formatCompactHeight(obstacle.heightM, settings)}`,
    onPress,
  };
  if (isOnPath) {
    const location = `at ${formatDistance(distKm, settings)}`;
    return <Row {...rowProps} {...(hasLargeText ? { detail: location } : { value: location })} />;
  }
  return (
    <Row {...rowProps} detail={`Not counted: ${describePathOffset(offsetM, settings)}`}>
      <Icon icon={TriangleAlert} color="warning" size={18} />
    </Row>
  );
}

/** Needs no profile, so that a surveyor without coverage can still record what is there. */
export function ObstaclesCard({ path }: { path: Path }): ReactElement {
  const settings = useSettings();
  const showSheet = useShowSheet();
  const obstacles = useDraft(({ plan }) => plan.obstacles) ?? [];
  const freqGHz = useDraft(({ plan }) => getEntryValue(plan.freqGHz));
  const locatedObstacles = obstacles.map((obstacle) => locateObstacle(obstacle, path, freqGHz));
  const isFull = obstacles.length >= MAX_OBSTACLE_COUNT;

  function openSheet(original: LocatedObstacle | null): void {
    const context = {
      id: original?.obstacle.id ?? createRandomUuid(),
      original,
      path,
      freqGHz,
      settings,
    };
    showSheet((close) => <ObstacleSheet context={context} onClose={close} />);
  }

  return (
    <Card variant="rows">
      <RowList>
        <CardHeader title="Obstacles" className="py-1">
          <Button
            variant="link"
            icon={Plus}
            label="Add"
            accessibilityLabel="Add obstacle"
            isDisabled={isFull}
            onPress={() => openSheet(null)}
          />
        </CardHeader>
        {(obstacles.length === 0 || isFull) && (
          <Text variant="label" color="muted" className="py-3">
            {isFull
              ? `A link holds at most ${MAX_OBSTACLE_COUNT} obstacles. Remove one to add another.`
              : 'Add the trees and buildings that the terrain data does not show.'}
          </Text>
        )}
        {sortBy(locatedObstacles, 'distKm').map((located) => (
          <ObstacleRow key={located.obstacle.id} {...located} onPress={() => openSheet(located)} />
        ))}
      </RowList>
    </Card>
  );
}
