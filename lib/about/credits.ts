import type { AboutEntry } from './aboutEntry';

/** The wording that the Copernicus DEM license requires. */
function createCopernicusNotice(productName: string): string {
  return `produced using Copernicus ${productName} © DLR e.V. 2010-2014 and © Airbus Defence and Space GmbH 2014-2018 provided under COPERNICUS by the European Union and ESA; all rights reserved. The organisations in charge of the Copernicus programme by law or by delegation do not incur any liability for any use of the Copernicus ${productName}.`;
}

/** Each `title` equals the `name` of a terrain source in the server's responses. */
export const TERRAIN_CREDITS: readonly AboutEntry[] = [
  { title: 'Copernicus GLO-30', text: createCopernicusNotice('WorldDEM-30') },
  { title: 'Copernicus GLO-90', text: createCopernicusNotice('WorldDEM™-90') },
  { title: 'SRTM', text: 'NASA Shuttle Radar Topography Mission, public domain.' },
];

export const OTHER_CREDITS: readonly AboutEntry[] = [
  { title: 'Climate', text: 'Rain rate from ITU-R P.837 and refractivity from ITU-R P.453.' },
  {
    title: 'Magnetic north',
    text: 'World Magnetic Model, by NOAA NCEI and the British Geological Survey.',
  },
];

export const MAP_CREDIT: AboutEntry = {
  title: 'Map',
  text: 'Google Maps. The map names its own data providers.',
};
