import fc from 'fast-check';

import { computeFitMargin } from './viewport';

const PADDING = { top: 100, right: 0, bottom: 150, left: 0 };

test.each([
  { width: 0, height: 0 },
  { width: 390, height: 250 },
])('a map of $width × $height pt has no area to fit into', (mapSize) => {
  expect(computeFitMargin(mapSize, PADDING)).toBeNull();
});

test('the margin never consumes the area that the padding leaves', () => {
  const length = fc.integer({ min: 1, max: 1400 });
  fc.assert(
    fc.property(length, length, (width, freeHeight) => {
      const margin = computeFitMargin({ width, height: 250 + freeHeight }, PADDING)!;

      expect(margin.left + margin.right).toBeLessThan(width);
      expect(margin.top + margin.bottom).toBeLessThan(freeHeight);
    }),
    { seed: 1 },
  );
});
