/** Walks are straight lines on a plane projection, which is accurate to about 2% within Israel. */

const METRES_PER_DEGREE_LATITUDE = 110_880;
const METRES_PER_DEGREE_LONGITUDE = 95_000;

// 4.7 km/h along streets that are 30% longer than the straight line.
const STRAIGHT_LINE_METRES_PER_SECOND = 1;

export const TRANSFER_RADIUS_METRES = 400;
export const ACCESS_RADIUS_METRES = 1000;
const MAX_ACCESS_RADIUS_METRES = 3000;

export function getWalkMetres(from, to) {
  const northMetres = (to.lat - from.lat) * METRES_PER_DEGREE_LATITUDE;
  const eastMetres = (to.lon - from.lon) * METRES_PER_DEGREE_LONGITUDE;
  return Math.sqrt(northMetres * northMetres + eastMetres * eastMetres);
}

export function getWalkSeconds(from, to) {
  return Math.ceil(getWalkMetres(from, to) / STRAIGHT_LINE_METRES_PER_SECOND);
}

const getRow = ({ lat }) => Math.floor((lat * METRES_PER_DEGREE_LATITUDE) / TRANSFER_RADIUS_METRES);

/** Returns a spatial index of `stops`: a Map from each east-west row to the stops in it. */
export function indexStopsByRow(stops) {
  const stopsByRow = new Map(stops.map((stop) => [getRow(stop), []]));
  for (const stop of stops) stopsByRow.get(getRow(stop)).push(stop);
  return stopsByRow;
}

/** Returns { stopIndex, metres, seconds } for every stop within `radiusMetres` of `point`. */
export function listWalks(stopsByRow, point, radiusMetres) {
  const rowSpan = Math.ceil(radiusMetres / TRANSFER_RADIUS_METRES);
  const walks = [];
  for (let row = getRow(point) - rowSpan; row <= getRow(point) + rowSpan; row += 1) {
    for (const stop of stopsByRow.get(row) ?? []) {
      const metres = getWalkMetres(point, stop);
      if (metres > radiusMetres) continue;
      walks.push({ stopIndex: stop.stopIndex, metres, seconds: getWalkSeconds(point, stop) });
    }
  }
  return walks;
}

/**
 * Returns the walks between `endpoint` ({ lat, lon, isStop }) and the stops where a journey may
 * begin or end. The radius grows when the nearest stop is far away.
 */
export function listAccessWalks(stopsByRow, endpoint) {
  const walks = listWalks(stopsByRow, endpoint, MAX_ACCESS_RADIUS_METRES);
  const nearestMetres = Math.min(...walks.map((walk) => walk.metres));
  const minRadiusMetres = endpoint.isStop ? 0 : ACCESS_RADIUS_METRES;
  const radiusMetres = Math.max(minRadiusMetres, nearestMetres + TRANSFER_RADIUS_METRES);
  return walks.filter((walk) => walk.metres <= radiusMetres);
}
