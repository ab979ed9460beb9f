import { createDefaultName } from '@/lib/link/defaultName';
import type { LinkPlan, Site } from '@/lib/link/schema';

/** The fields that take a default value where a file gives none. */
export type DefaultedField =
  | 'antennaHeightM'
  | 'antennaDiameterM'
  | 'efficiencyPct'
  | 'freqGHz'
  | 'txPowerDbm'
  | 'extraLossDb';

/** Where a site or link comes from, and what was assumed in reading it. */
export interface Provenance {
  /** As a spreadsheet numbers its rows, or the 1-based index of a placemark. */
  rowNumber: number;
  defaultedFields: DefaultedField[];
  /** Sentences for the user. */
  notes: string[];
}

export type SurveySite = Site & { provenance: Provenance };

/** `name` is empty where the file gives none. */
export type SurveyLink = LinkPlan & { name: string; provenance: Provenance };

export interface RejectedRow {
  rowNumber: number;
  name: string;
  reason: string;
}

/** The content of a sheet or a KML file. */
export interface Survey {
  links: SurveyLink[];
  sites: SurveySite[];
  rejectedRows: RejectedRow[];
}

export function getLinkName(link: SurveyLink): string {
  return link.name || createDefaultName(link);
}
