import XMLBuilder from 'fast-xml-builder';
import omit from 'lodash/omit';
import uniqBy from 'lodash/uniqBy';

import { type ClearanceStatus, getClearanceStatus } from '@/lib/clearance/pathAnalysis';
import { formatCompactNumber, toAsciiMinus } from '@/lib/format/numbers';
import type { Coordinates } from '@/lib/geo/coordinates';
import { getSiteLabel, SITE_IDS, type SiteId } from '@/lib/link/sites';
import { PALETTES } from '@/lib/theme/palettes';

import type { AnalyzedLink } from '../analyzedLink';
import { type ColumnValues, getInputValues, getListValues, getResultValues } from './columns';

/** The dark theme's colors are the brighter ones, which stand out on satellite imagery. */
const BEAM_COLORS: Record<ClearanceStatus, string> = {
  clear: PALETTES.dark.success,
  marginal: PALETTES.dark.warning,
  blocked: PALETTES.dark.danger,
  unknown: PALETTES.dark.foreground,
};

/** The characters that XML 1.0 cannot hold, even as references. */
const INVALID_XML_PATTERN = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

const builder = new XMLBuilder({ ignoreAttributes: false, format: true });

/** "#RRGGBB" to KML's "aabbggrr". */
function convertColor(color: string): string {
  return color.replace(/#(..)(..)(..)/, 'ff$3$2$1').toLowerCase();
}

function formatTuple({ lat, lng }: Coordinates, altitudeM: number): string {
  return toAsciiMinus([lng, lat, altitudeM].map((value) => formatCompactNumber(value, 9)).join());
}

/** Above sea level where the ground elevations are known, and otherwise above the viewer's ground. */
function buildGeometry({ link, analysis }: AnalyzedLink, siteIds: readonly SiteId[]): object {
  const sites = siteIds.map((siteId) => ({
    ...link[`site${siteId}`],
    elevationM: analysis.results[`site${siteId}`].antennaElevationM,
  }));
  const isAbsolute = sites.every((site) => site.elevationM !== null);
  const tuples = sites.map((site) =>
    formatTuple(site, (isAbsolute ? site.elevationM : null) ?? site.antennaHeightM),
  );
  return {
    altitudeMode: isAbsolute ? 'absolute' : 'relativeToGround',
    coordinates: tuples.join(' '),
  };
}

function buildExtendedData(values: ColumnValues): object {
  const entries = Object.entries(values).filter(([, value]) => (value ?? '') !== '');
  return { Data: entries.map(([name, value]) => ({ '@_name': name, value })) };
}

/** Google Earth renders data values as HTML, so those that hold the user's text are left out. */
function getBeamValues({ link, analysis }: AnalyzedLink): ColumnValues {
  const values = { ...getResultValues(analysis), ...getInputValues(link), ...getListValues(link) };
  return omit(values, ['Link', 'Site A', 'Site B', 'Radio (JSON)']);
}

function buildBeamPlacemark(analyzedLink: AnalyzedLink): object {
  return {
    name: analyzedLink.link.name,
    styleUrl: `#${getClearanceStatus(analyzedLink.analysis.pathAnalysis)}`,
    ExtendedData: buildExtendedData(getBeamValues(analyzedLink)),
    LineString: buildGeometry(analyzedLink, SITE_IDS),
  };
}

function buildSitePlacemark(analyzedLink: AnalyzedLink, siteId: SiteId): object {
  const site = analyzedLink.link[`site${siteId}`];
  return {
    name: getSiteLabel(site, siteId),
    ExtendedData: buildExtendedData({ 'Antenna height (m)': site.antennaHeightM }),
    // The extrusion draws the mast.
    Point: { extrude: 1, ...buildGeometry(analyzedLink, [siteId]) },
  };
}

/** Each antenna as a point, and each beam as a line in the color of its clearance status. */
export function writeKml(documentName: string, links: readonly AnalyzedLink[]): string {
  const sites = links.flatMap((link) => SITE_IDS.map((siteId) => buildSitePlacemark(link, siteId)));
  const xml: string = builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    kml: {
      '@_xmlns': 'http://www.opengis.net/kml/2.2',
      Document: {
        name: documentName,
        Style: Object.entries(BEAM_COLORS).map(([status, color]) => ({
          '@_id': status,
          LineStyle: { color: convertColor(color), width: 3 },
        })),
        Folder: [
          { name: 'Links', Placemark: links.map(buildBeamPlacemark) },
          { name: 'Sites', Placemark: uniqBy(sites, (site) => JSON.stringify(site)) },
        ],
      },
    },
  });
  return xml.replace(INVALID_XML_PATTERN, '');
}
