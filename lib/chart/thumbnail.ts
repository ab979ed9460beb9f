import type { ClearanceStatus, ClearanceAnalysis } from '@/lib/clearance/pathAnalysis';

import { buildProfileChart } from './profileChart';

export const THUMBNAIL_SIZE = { width: 54, height: 44 };

const PADDING = { left: 4, right: 4, top: 9, bottom: 0 };

/** About a kilobyte, so that a list can keep one for each link instead of its profile. */
export interface Thumbnail {
  clearanceStatus: ClearanceStatus;
  terrainAreaPath: string;
  lineOfSightPath: string;
}

export function buildThumbnail(analysis: ClearanceAnalysis): Thumbnail {
  const options = { ...THUMBNAIL_SIZE, padding: PADDING, isFullBleed: true };
  const { terrainAreaPath, lineOfSightPath } = buildProfileChart(analysis, options);
  return { clearanceStatus: analysis.clearanceStatus, terrainAreaPath, lineOfSightPath };
}
