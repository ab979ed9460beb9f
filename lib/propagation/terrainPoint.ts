export interface TerrainPoint {
  distKm: number;
  elevationM: number;
}
