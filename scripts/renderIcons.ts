/** `npm run icons`: renders the app icons and splash images from `assets/source/mark.svg`. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import mapValues from 'lodash/mapValues';

import { type Palette, PALETTES } from '@/lib/theme/palettes';
import { findChromium } from '@/test/browser/environment';

interface Icon {
  name: string;
  palette: Palette;
  /** Width of the mark as a fraction of the image. */
  markScale: number;
  background?: string;
}

const SIZE_PX = 1024;
/** Android may crop an adaptive icon to a circle 61 % as wide as the image. */
const ADAPTIVE_SCALE = 0.56;
const SPLASH_SCALE = 0.96;

const ICONS: Icon[] = [
  { name: 'icon', palette: PALETTES.dark, markScale: 0.84, background: PALETTES.dark.background },
  { name: 'adaptive-icon', palette: PALETTES.dark, markScale: ADAPTIVE_SCALE },
  {
    name: 'monochrome-icon',
    palette: mapValues(PALETTES.dark, () => 'white'),
    markScale: ADAPTIVE_SCALE,
  },
  { name: 'splash-light', palette: PALETTES.light, markScale: SPLASH_SCALE },
  { name: 'splash-dark', palette: PALETTES.dark, markScale: SPLASH_SCALE },
];

function createHtml({ palette, markScale, background = 'transparent' }: Icon): string {
  const variables = Object.entries(palette).map(([token, color]) => `--${token}: ${color};`);
  return `<style>
    body { ${variables.join(' ')} background: ${background}; }
    body { display: grid; place-items: center; height: 100vh; margin: 0; }
    svg { width: ${markScale * SIZE_PX}px; }
  </style>${readFileSync('assets/source/mark.svg', 'utf8')}`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const icon of ICONS) {
    await page.setContent(createHtml(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.background });
  }
  await browser.close();
}

void renderIcons();
