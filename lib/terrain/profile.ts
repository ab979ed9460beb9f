export interface ProfilePoint {
  distKm: number;
  elevationM: number | null;
}
export interface TerrainSource {
  name: string;
  resolutionM: number;
}
export interface Profile {
  points: ProfilePoint[];
  sources: TerrainSource[];
}

export function hasGaps(profile: Profile): boolean {
  return profile.points.some((point) => point.elevationM === null);
}
