import uniq from 'lodash/uniq';

import { listMagneticWarnings } from '@/lib/align/describeAlignment';
import { describeLandmark } from '@/lib/align/landmark';
import { formatCoordinate } from '@/lib/format/coordinates';
import {
  formatAngle,
  formatAzimuth,
  formatFigure,
  formatHeight,
  formatTilt,
} from '@/lib/format/figures';
import { UNKNOWN_TEXT } from '@/lib/format/numbers';
import { computeMagneticAzimuthDeg, computeMagneticField } from '@/lib/geo/magneticAzimuth';
import { getPolarization, POLARIZATION_LABELS } from '@/lib/link/polarization';
import type { SiteResults } from '@/lib/link/results';
import type { Site } from '@/lib/link/schema';
import { SITE_IDS } from '@/lib/link/sites';
import { computeBeamwidthDeg } from '@/lib/propagation/antenna';

import {
  renderBoldRow,
  renderHeaderRow,
  renderNote,
  renderRow,
  renderSection,
  renderSiteBadge,
  renderTable,
  renderWarning,
} from './elements';
import type { Markup } from './markup';
import type { Report } from './report';

const ELEVATION_SOURCE_LABELS = { auto: 'Terrain data', manual: 'Entered' };

type SiteFormatter = (site: Site, results: SiteResults) => string;

function formatBothSites({ link, analysis }: Report, formatSite: SiteFormatter): string[] {
  return SITE_IDS.map((id) => formatSite(link[`site${id}`], analysis.results[`site${id}`]));
}

function renderSiteTable(title: string, rows: Markup[], notes: Markup[] = []): Markup {
  const headerRow = renderHeaderRow('', ...SITE_IDS.map(renderSiteBadge));
  return renderSection(title, [renderTable('ends', [headerRow, rows]), notes]);
}

export function renderSitesSection(report: Report): Markup {
  const { settings } = report;
  const rows: [string, SiteFormatter][] = [
    ['Latitude', (site) => formatCoordinate(site.lat, 'lat', settings)],
    ['Longitude', (site) => formatCoordinate(site.lng, 'lng', settings)],
    ['Ground elevation', (site) => formatHeight(site.groundElevM, settings)],
    [
      'Ground source',
      (site) =>
        site.groundElevM === null ? UNKNOWN_TEXT : ELEVATION_SOURCE_LABELS[site.elevSource],
    ],
    ['Antenna above ground', (site) => formatHeight(site.antennaHeightM, settings)],
    ['Antenna above sea level', (_, results) => formatHeight(results.antennaElevationM, settings)],
  ];
  return renderSiteTable(
    'Sites',
    rows.map(([label, formatSite]) => renderRow(label, ...formatBothSites(report, formatSite))),
  );
}

function renderAimingNotes({ link, analysis, time }: Report): Markup[] {
  const landmarkTexts = SITE_IDS.flatMap((siteId) => {
    const site = link[`site${siteId}`];
    const { azimuthDeg } = analysis.results[`site${siteId}`];
    const text =
      site.landmark && azimuthDeg !== null && describeLandmark(site.landmark, site, azimuthDeg);
    return text ? [`At ${siteId}: ${text}.`] : [];
  });
  const warnings = [link.siteA, link.siteB].flatMap((site) =>
    listMagneticWarnings(computeMagneticField(site, time)),
  );
  return [...landmarkTexts.map(renderNote), ...uniq(warnings).map(renderWarning)];
}

export function renderAimingSection(report: Report): Markup {
  const { link, time } = report;
  const formatBoth = (formatSite: SiteFormatter): string[] => formatBothSites(report, formatSite);
  const formatMagneticAzimuth: SiteFormatter = (site, { azimuthDeg }) =>
    formatAzimuth(
      azimuthDeg === null ? null : computeMagneticAzimuthDeg(azimuthDeg, site, time),
      1,
    );
  const formatBeamwidth: SiteFormatter = (site) =>
    formatAngle(computeBeamwidthDeg(site.antennaDiameterM, link.freqGHz));
  const polarization = POLARIZATION_LABELS[getPolarization(link)];
  return renderSiteTable(
    'Aiming',
    [
      renderBoldRow(
        'Azimuth, true',
        ...formatBoth((_, results) => formatAzimuth(results.azimuthDeg)),
      ),
      renderRow('Azimuth, magnetic', ...formatBoth(formatMagneticAzimuth)),
      renderBoldRow('Tilt', ...formatBoth((_, results) => formatTilt(results.tiltDeg))),
      renderRow('Polarisation', polarization, polarization),
      renderRow(
        'Antenna diameter',
        ...formatBoth((site) => formatFigure(site.antennaDiameterM, 'm')),
      ),
      renderRow('Beamwidth', ...formatBoth(formatBeamwidth)),
    ],
    renderAimingNotes(report),
  );
}
