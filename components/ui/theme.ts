import type { TextStyle, ViewStyle } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

/** For controls that float over other content. */
export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 2px 10px rgba(10, 16, 28, 0.2)' };

export const MAX_FONT_SCALE = 1.5;

export const MOTION_DURATION_MS = 200;

/** The meaning of a status. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { color: ColorToken; backgroundClass: string }> = {
  neutral: { color: 'muted', backgroundClass: 'bg-input' },
  info: { color: 'primary', backgroundClass: 'bg-primarySubtle' },
  success: { color: 'success', backgroundClass: 'bg-successSubtle' },
  warning: { color: 'warning', backgroundClass: 'bg-warningSubtle' },
  danger: { color: 'danger', backgroundClass: 'bg-dangerSubtle' },
};
