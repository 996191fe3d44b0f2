/** Degrees: latitude −90…90, longitude −180…180. */
export interface Coordinate {
  lat: number;
  lon: number;
}
