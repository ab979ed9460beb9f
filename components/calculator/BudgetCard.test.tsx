import { screen } from '@testing-library/react-native';
import sumBy from 'lodash/sumBy';

import { createServicesWithTerrain } from '@/test/fakes/services';
import { renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';

function readFigure(label: string) {
  const [figure] = screen.getAllByLabelText(new RegExp(`^${label}: `));
  return Number(/-?[\d.]+/.exec(figure.props['aria-label'].replace('−', '-'))?.[0]);
}

test('the rows add up to the expected level on an obstructed profile with a gap', async () => {
  const services = createServicesWithTerrain(({ lng }) => {
    if (lng > 0.02 && lng < 0.03) return null;
    return lng > 0.04 && lng < 0.05 ? 128 : 100;
  });
  await renderApp({ services });
  await fillFields({ ...TEN_KILOMETER_SITES, 'Extra losses': '2' });
  await waitForTerrain();

  const sourceDbm = sumBy(['Transmit power', 'Antenna gain at A', 'Antenna gain at B'], readFigure);
  const lossDb = sumBy(
    ['Free-space path loss', 'Extra losses', 'Gases', 'Obstruction'],
    readFigure,
  );
  expect(screen.getByLabelText(/^Obstruction: ≥/)).toBeVisible();
  expect(readFigure('Expected on site')).toBeCloseTo(sourceDbm - lossDb, 1);
});
