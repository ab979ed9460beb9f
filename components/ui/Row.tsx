import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface RowProps extends PropsWithChildren {
  label: string;
  /** A second line under the label. */
  detail?: string;
  /** Muted text at the right edge. Pass a control as `children` instead. */
  value?: string;
  icon?: LucideIcon;
  /** Makes the whole row a button with a chevron. */
  onPress?: () => void;
}

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-2.5 py-1.5';

export function Row({ label, detail, value, icon, onPress, children }: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} color="muted" />}
      <View className="shrink grow">
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="label" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="muted" className="max-w-[60%] text-right">
          {value}
        </Text>
      )}
      {children}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;

  return (
    <Pressable
      role="button"
      aria-label={[label, detail, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:opacity-60`}
    >
      {content}
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Pressable>
  );
}

/** Draws a hairline between its children. */
export function RowList({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-border' : ''}>
            {row}
          </View>
        ))}
    </View>
  );
}
