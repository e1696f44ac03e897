export interface Coordinates {
  lat: number;
  lng: number;
}

export interface NearbyEvent<T> {
  event: T;
  distanceKm: number;
}

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** The great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  // Rounding can take the haversine of antipodal points above 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** At most `limit` events, nearest first. Events at an equal distance keep their input order. */
export function findNearestEvents<T extends Coordinates>(
  events: readonly T[],
  position: Coordinates,
  limit: number,
): NearbyEvent<T>[] {
  const nearest: NearbyEvent<T>[] = [];
  if (limit < 1) return nearest;

  let cutoffKm = Infinity;
  for (const event of events) {
    // The north-south separation is a lower bound that needs no trigonometry.
    if (Math.abs(event.lat - position.lat) * KM_PER_LATITUDE_DEGREE > cutoffKm) continue;
    const distanceKm = computeDistanceKm(position, event);
    if (!(distanceKm < cutoffKm)) continue;

    let index = nearest.length;
    while (index > 0 && nearest[index - 1]!.distanceKm > distanceKm) index--;
    nearest.splice(index, 0, { event, distanceKm });
    if (nearest.length > limit) nearest.pop();
    if (nearest.length === limit) cutoffKm = nearest[limit - 1]!.distanceKm;
  }
  return nearest;
}
