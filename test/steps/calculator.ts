import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/renderApp';

/** Two sites on the equator, 10 km apart. The fake terrain is 100 m high at A and 100.9 m at B. */
export const TEN_KILOMETER_SITES = {
  'Site A latitude': '0',
  'Site A longitude': '0',
  'Site B latitude': '0',
  'Site B longitude': '0.089932',
};

/** Replaces the text of each field, found by its accessibility label, and then leaves the field. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    fireEvent(screen.getByLabelText(label), 'blur');
  }
  await advanceTime(0);
}

/** Lets the debounce elapse and the terrain responses render. */
export async function waitForTerrain() {
  await advanceTime(800);
  await advanceTime(10);
}
