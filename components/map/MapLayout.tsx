import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EdgeInsets } from '@/lib/map/viewport';

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

interface MapLayoutProps {
  header: ReactNode;
  footer: ReactNode;
  /** Renders the map. `padding` is what the header, the footer and the safe area cover. */
  children: (padding: EdgeInsets) => ReactNode;
}

/** A map that reaches the screen's edges, with overlays at its top and bottom. */
export function MapLayout({ header, footer, children }: MapLayoutProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const padding = useMemo(
    () => ({ top: top + headerHeight, right, bottom: footerHeight, left }),
    [footerHeight, headerHeight, left, right, top],
  );

  return (
    <View className="flex-1 bg-background">
      {children(padding)}
      <View
        testID="map-header"
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[styles.passThrough, { top, left, right }]}
        className="absolute px-4 pt-3"
      >
        {header}
      </View>
      <View
        testID="map-footer"
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.passThrough, { left, right }]}
        className="absolute bottom-0 items-center px-3 pb-3"
      >
        <View className="w-full max-w-content gap-2">{footer}</View>
      </View>
    </View>
  );
}
