import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Move from 'lucide-react-native/icons/move';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW } from '@/components/ui/theme';
import type { MapLayer } from '@/context/mapView';

const LAYER_OPTIONS = [
  { value: 'road', label: 'Road' },
  { value: 'satellite', label: 'Satellite' },
] as const;

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  nonInteractive: { pointerEvents: 'none' },
});

/** A marker moves only after a long press, which nothing else on the map reveals. */
function DragHint(): ReactElement {
  return (
    <View
      style={styles.nonInteractive}
      className="min-h-7 flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-2.5"
    >
      <Icon icon={Move} color="muted" size={13} />
      <Text variant="unit" color="muted" className="shrink">
        Hold a site to drag it
      </Text>
    </View>
  );
}

interface MapControlsProps {
  layer: MapLayer;
  showsDragHint: boolean;
  isLocating: boolean;
  onLayerChange: (layer: MapLayer) => void;
  onShowPosition: () => void;
  /** Null disables the button. */
  onFitToLink: (() => void) | null;
}

export function MapControls({
  layer,
  showsDragHint,
  isLocating,
  onLayerChange,
  onShowPosition,
  onFitToLink,
}: MapControlsProps): ReactElement {
  return (
    <View style={styles.passThrough} className="flex-row items-start justify-between gap-2">
      <View style={styles.passThrough} className="shrink items-start gap-2">
        <View style={FLOATING_SHADOW} className="w-52 rounded-control">
          <SegmentedControl
            accessibilityLabel="Map view"
            options={LAYER_OPTIONS}
            value={layer}
            onChange={onLayerChange}
          />
        </View>
        {showsDragHint && <DragHint />}
      </View>
      <View style={FLOATING_SHADOW} className="rounded-[14px] border border-border bg-surface">
        <IconButton
          icon={LocateFixed}
          accessibilityLabel="Show my position"
          isLoading={isLocating}
          onPress={onShowPosition}
        />
        <IconButton
          icon={Scan}
          accessibilityLabel="Fit to link"
          isDisabled={onFitToLink === null}
          onPress={() => onFitToLink?.()}
        />
      </View>
    </View>
  );
}
