import { type ColorToken, PALETTES } from './palettes';

/** Relative luminance as defined by WCAG 2.2. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_COLORS_BY_BACKGROUND: [ColorToken, ColorToken[]][] = [
  ['background', ['foreground', 'muted', 'primary', 'warning', 'danger']],
  ['surface', ['foreground', 'muted', 'primary', 'siteB', 'success', 'warning', 'danger']],
  ['input', ['foreground', 'muted', 'danger']],
  ['raised', ['foreground']],
  ['primarySubtle', ['foreground', 'primary']],
  ['successSubtle', ['foreground', 'success', 'primary']],
  ['warningSubtle', ['foreground', 'warning', 'primary']],
  ['dangerSubtle', ['foreground', 'danger', 'primary']],
  ['primary', ['onAccent']],
  ['siteB', ['onAccent']],
  ['danger', ['onAccent']],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  test.each(TEXT_COLORS_BY_BACKGROUND)(
    'has a text contrast of 4.5 on %s',
    (background, textColors) => {
      const weakColors = textColors.filter((textColor) => {
        const luminances = [palette[textColor], palette[background]].map(computeLuminance);
        return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
      });

      expect(weakColors).toEqual([]);
    },
  );
});
