import geodesic from "geographiclib-geodesic";

const { WGS84, DISTANCE } = geodesic.Geodesic;

/** Returns the WGS84 geodesic distance between two { lat, lon } points, rounded to the metre. */
export function getDistanceKm(from, to) {
  const { s12: distanceMetres } = WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, DISTANCE);
  return Math.round(distanceMetres) / 1000;
}
