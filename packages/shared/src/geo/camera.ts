import clamp from 'lodash/clamp';

import { findNearestEvents, type Coordinates } from './distance';
import { computeOffset, computeWorldSize, computeZoom, projectPosition, unprojectPoint } from './projection';

/** The centre of the map's uncovered area and its Web Mercator zoom level. */
export interface Camera extends Coordinates {
  zoom: number;
}

/** In screen points. */
export interface Size {
  width: number;
  height: number;
}

/** Great Britain and Ireland, where the most events are. */
export const DEFAULT_CAMERA: Camera = { lat: 54.2, lng: -3.5, zoom: 4.5 };

/** The closest zoom that a tap on a cluster leads to. */
export const MAX_FIT_ZOOM = 16;

/** The zoom from which an event can have its own pin, however close its neighbours are. */
export const LOCAL_ZOOM = 10;

const MIN_FIT_ZOOM = 2;
const MAX_AREA_ZOOM = 13;
const FOCUS_ZOOM = 12;
const AREA_EVENT_COUNT = 10;
/** Beyond this distance only the single nearest event widens the first view. */
const AREA_RADIUS_KM = 40;
/** Keeps a fitted pin clear of the edges. */
const FIT_MARGIN = 36;

/** The zoom at which spans, as fractions of the world, fit `size`. */
function computeFitZoom(spanX: number, spanY: number, size: Size): number {
  const getUsableLength = (length: number) => Math.max(length - 2 * FIT_MARGIN, FIT_MARGIN);
  return computeZoom(Math.min(getUsableLength(size.width) / spanX, getUsableLength(size.height) / spanY));
}

/** The offset of `position` from the centre of `camera`, in screen points. */
export function computeScreenOffset(position: Coordinates, camera: Camera) {
  const { x, y } = computeOffset(projectPosition(camera), projectPosition(position));
  const worldSize = computeWorldSize(camera.zoom);
  return { x: x * worldSize, y: y * worldSize };
}

export function isInView(position: Coordinates, camera: Camera, size: Size): boolean {
  const { x, y } = computeScreenOffset(position, camera);
  return Math.abs(x) <= size.width / 2 && Math.abs(y) <= size.height / 2;
}

/** Centres on `center`, zoomed out far enough to show the events around it. */
export function fitSurroundings(center: Coordinates, events: readonly Coordinates[], size: Size): Camera {
  const origin = projectPosition(center);
  const offsets = findNearestEvents(events, center, AREA_EVENT_COUNT)
    .filter(({ distanceKm }, index) => index === 0 || distanceKm <= AREA_RADIUS_KM)
    .map(({ event }) => computeOffset(origin, projectPosition(event)));
  const spanX = 2 * Math.max(0, ...offsets.map(({ x }) => Math.abs(x)));
  const spanY = 2 * Math.max(0, ...offsets.map(({ y }) => Math.abs(y)));
  const zoom = clamp(computeFitZoom(spanX, spanY, size), MIN_FIT_ZOOM, MAX_AREA_ZOOM);
  return { lat: center.lat, lng: center.lng, zoom };
}

/** Zooms out when none of the nearest events is in view, so that a filter never leaves an empty map. */
export function revealNearestEvents(camera: Camera, events: readonly Coordinates[], size: Size): Camera {
  const nearest = findNearestEvents(events, camera, AREA_EVENT_COUNT);
  const isViewEmpty = nearest.length > 0 && !nearest.some(({ event }) => isInView(event, camera, size));
  return isViewEmpty ? fitSurroundings(camera, events, size) : camera;
}

/** Frames a cluster's events. It always zooms in, also where the uncovered area is too small for them all. */
export function fitCluster(events: readonly Coordinates[], camera: Camera, size: Size): Camera {
  const origin = projectPosition(events[0] ?? camera);
  const offsets = events.map((event) => computeOffset(origin, projectPosition(event)));
  const xs = offsets.map(({ x }) => x);
  const ys = offsets.map(({ y }) => y);
  const [left, right] = [Math.min(0, ...xs), Math.max(0, ...xs)];
  const [top, bottom] = [Math.min(0, ...ys), Math.max(0, ...ys)];
  const fitZoom = Math.min(computeFitZoom(right - left, bottom - top, size), MAX_FIT_ZOOM);
  return {
    ...unprojectPoint({ x: origin.x + (left + right) / 2, y: origin.y + (top + bottom) / 2 }),
    zoom: Math.max(fitZoom, camera.zoom + 1),
  };
}

/** Centres on an event, and zooms in only from a view that is too wide to make it out. */
export function focusEvent({ lat, lng }: Coordinates, camera: Camera): Camera {
  return { lat, lng, zoom: camera.zoom < LOCAL_ZOOM ? FOCUS_ZOOM : camera.zoom };
}
