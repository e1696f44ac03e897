import { RADIANS_PER_DEGREE, type Coordinates } from './distance';

/** A Web Mercator position: x runs east from longitude -180 and y south, both from 0 to 1. */
export interface WorldPoint {
  x: number;
  y: number;
}

const TILE_SIZE = 256;
const MAX_LATITUDE = 85.0511;

/** The width of the whole world at `zoom`, in screen points. */
export function computeWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The inverse of computeWorldSize. */
export function computeZoom(worldSize: number): number {
  return Math.log2(worldSize / TILE_SIZE);
}

export function projectPosition({ lat, lng }: Coordinates): WorldPoint {
  const sine = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  const x = lng / 360 + 0.5;
  return { x: x - Math.floor(x), y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** The offset from one point to another, the short way round the world. */
export function computeOffset(from: WorldPoint, to: WorldPoint): WorldPoint {
  const x = to.x - from.x;
  return { x: x - Math.round(x), y: to.y - from.y };
}
