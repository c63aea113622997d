/** WGS84 coordinates in decimal degrees. */
export type Position = { lat: number; lng: number };
