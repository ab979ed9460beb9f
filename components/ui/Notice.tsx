import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Action, Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './theme';

export interface NoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
}

/** A tinted box for a state that needs attention. */
export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View aria-live="polite" className={`flex-row gap-2.5 rounded-control p-3 ${backgroundClass}`}>
      <View className="pt-px">
        <Icon icon={icon} color={color} size={18} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="detail" weight="semibold" color={color}>
          {title}
        </Text>
        {message !== undefined && <Text variant="detail">{message}</Text>}
        {action && <Button variant="link" className="-mb-2.5 -mt-1 self-start" {...action} />}
      </View>
    </View>
  );
}
