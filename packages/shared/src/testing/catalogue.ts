import type { Event } from '../api';

const CATALOGUE_SIZE = 3045;

/** Latitude, longitude, spread in degrees and weight: dense cities, whole countries and longitude 180. */
const REGIONS = [
  [51.5, -0.12, 0.3, 1],
  [53, -1.8, 2.5, 8],
  [-33.9, 151, 0.5, 1],
  [-30, 145, 7, 3],
  [-28, 27, 4, 2],
  [52, 15, 6, 3],
  [40, -95, 14, 1],
  [-17, 180, 3, 1],
] as const;

/** A deterministic catalogue with the size and the uneven density of the real one. */
export function generateCatalogue(eventCount = CATALOGUE_SIZE): Event[] {
  let state = 20_041_002;
  // The Park-Miller generator.
  const getRandom = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const regions = REGIONS.flatMap((region) => Array.from({ length: region[3] }, () => region));

  return Array.from({ length: eventCount }, (_, index) => {
    const [lat, lng, spread] = regions[index % regions.length]!;
    const getOffset = () => (getRandom() + getRandom() - 1) * spread;
    const shortName = `${'ABCDEFGHIJKLMNOPQRSTUVWYZ'[Math.floor(getRandom() * 25)]}ield Park ${index + 1}`;
    return {
      id: String(index + 1),
      name: `${shortName} parkrun`,
      shortName,
      country: 'United Kingdom',
      lat: lat + getOffset(),
      lng: ((lng + getOffset() * 1.5 + 540) % 360) - 180,
      isJunior: getRandom() < 0.18,
      startTime: '09:00',
      timeZone: 'Europe/London',
      location: '',
    };
  });
}
