import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { listSuggestionOptions } from './describeSuggestions';

test.each([
  [{ A: 284.2, B: 34.2 }, 'Both by +4.2 m'],
  [{ A: 300, B: 291.9 }, 'Both to 300.0 m, 291.9 m'],
])('raising 280 m and 30 m to %j reads "%s"', (both, expected) => {
  const suggestions = {
    kind: 'raise',
    current: { A: 280, B: 30 },
    suggested: { A: null, B: null, both },
  } as const;

  const { label, value } = listSuggestionOptions(suggestions, DEFAULT_SETTINGS)[2];

  expect(`${label} ${value}`).toBe(expected);
});
