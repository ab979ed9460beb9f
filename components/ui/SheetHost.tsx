import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useOpenSheets } from '@/context/sheets';

import { MOTION_DURATION_MS } from './theme';

/**
 * Draws the open sheets over `children`. They are not native modals, which would cover toasts
 * and, on iOS, cancel a share sheet that a menu item opens.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const sheets = useOpenSheets();
  return (
    <>
      <View aria-hidden={sheets.length > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {sheets.map(({ id, element }, index) => (
        <Animated.View
          key={id}
          aria-hidden={index < sheets.length - 1}
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </Animated.View>
      ))}
    </>
  );
}
