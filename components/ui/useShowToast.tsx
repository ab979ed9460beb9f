import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
} from 'react';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '@/context/useRequiredContext';

import { type Action, Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { FLOATING_SHADOW, TONES } from './theme';

const ICONS = { info: Info, success: CircleCheck, danger: CircleAlert };

const SHORT_DURATION_MS = 3000;
/** For an error, or a toast with an action. */
const LONG_DURATION_MS = 8000;

const TAB_BAR_CLEARANCE_PT = 68;
const KEYBOARD_GAP_PT = 16;
const MAX_WIDTH_PT = 420;

interface Toast {
  tone: keyof typeof ICONS;
  message: string;
  action?: Action;
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

/** Lets touches beside and below the toast reach the screen. */
function PassThroughView({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.passThrough}>{children}</View>;
}

/** Lifts the toast above the tab bar or keyboard. A margin on the card would intercept touches. */
function ToastPositioner({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const offsetPt = Math.max(bottom + TAB_BAR_CLEARANCE_PT, keyboardHeight + KEYBOARD_GAP_PT);
  // The library wraps each toast in React Native's SafeAreaView, which adds the inset on iOS only.
  const paddingBottom = Platform.OS === 'ios' ? offsetPt - bottom : offsetPt;
  return <View style={[styles.passThrough, { paddingBottom }]}>{children}</View>;
}

const useToast = createToastHook(ToastPositioner, PassThroughView);

type ToastActions = Pick<ReturnType<typeof useToast>, 'show' | 'closeAll'>;

const ToastActionsContext = createContext<ToastActions | null>(null);

/** The only caller of `useToast`, which re-renders its caller whenever a toast shows or hides. */
function ToastActionsProvider({ children }: PropsWithChildren): ReactElement {
  const { show, closeAll } = useToast();
  const actions = useMemo(() => ({ show, closeAll }), [show, closeAll]);
  return <ToastActionsContext value={actions}>{children}</ToastActionsContext>;
}

/** Draws the current toast over `children`. */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ToastActionsProvider>{children}</ToastActionsProvider>
      </ToastProvider>
    </OverlayProvider>
  );
}

function useToastActions(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastHost');
}

function ToastCard({ tone, message, action }: Toast): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View
      className="min-h-12 flex-row items-center gap-2.5 rounded-[14px] border border-border bg-surface px-3.5"
      style={[FLOATING_SHADOW, { width: Math.min(width - 32, MAX_WIDTH_PT) }]}
    >
      <Icon icon={ICONS[tone]} color={TONES[tone].color} />
      <Text role="alert" variant="detail" weight="medium" className="flex-1 py-3">
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

/** Returns a function that shows a short message above the tab bar, replacing the previous one. */
export function useShowToast(): (toast: Toast) => void {
  const { show, closeAll } = useToastActions();
  return useCallback(
    ({ tone, message, action }) => {
      const closingAction = action && {
        label: action.label,
        onPress: (): void => {
          closeAll();
          action.onPress();
        },
      };
      closeAll();
      show({
        duration: action || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS,
        render: () => <ToastCard tone={tone} message={message} action={closingAction} />,
      });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [show, closeAll],
  );
}

export function useHideToast(): () => void {
  return useToastActions().closeAll;
}
