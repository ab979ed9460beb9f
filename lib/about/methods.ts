import { AVAILABILITY_METHODS_TEXT } from '@/lib/availability/describeAvailability';

import type { AboutEntry } from './aboutEntry';

export const METHODS: readonly AboutEntry[] = [
  {
    title: 'Distance and azimuth',
    text: 'Great circle on a sphere of radius 6,371.0088 km. Azimuths are from true north.',
  },
  {
    title: 'Tilt',
    text: 'From the two antenna centres, with the earth’s curvature at the k-factor unless that is switched off.',
  },
  {
    title: 'Link budget',
    text: 'Free-space loss by ITU-R P.525. Antenna gain from diameter, efficiency and frequency, unless a datasheet gain is entered.',
  },
  {
    title: 'Clearance',
    text: 'Fresnel zone criteria of ITU-R P.530, at the k-factor and at the worst-case k, plus a height margin. Obstruction loss by the delta-Bullington method of P.526-16.',
  },
  { title: 'Availability', text: AVAILABILITY_METHODS_TEXT },
];
