import type { Config } from 'tailwindcss';

import { PALETTES } from './lib/theme/palettes';

// ThemeScope sets one CSS variable per token.
const tokenColors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`]),
);

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset declares no module type.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...tokenColors, transparent: 'transparent' },
    fontFamily: {
      'inter-regular': 'Inter_400Regular',
      'inter-medium': 'Inter_500Medium',
      'inter-semibold': 'Inter_600SemiBold',
      'inter-bold': 'Inter_700Bold',
    },
    extend: {
      borderRadius: { card: '18px', control: '12px' },
      maxWidth: { content: '640px' },
    },
  },
} satisfies Config;
