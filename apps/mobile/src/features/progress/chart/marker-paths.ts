import type { ChartPoint } from './chart-layout';

/** Path data relative to a marker's centre. A dot takes its size from the stroke's round cap. */
const MARKER_SHAPES = {
  dot: 'h0.01',
  diamond: 'm0 -4.5l4.5 4.5l-4.5 4.5l-4.5 -4.5z',
  triangleUp: 'm0 -5l5 8h-10z',
  triangleDown: 'm0 5l5 -8h-10z',
};

export type MarkerShape = keyof typeof MARKER_SHAPES;

function formatPoint({ x, y }: ChartPoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** All markers of one shape as a single path, so the element count does not depend on `points`. */
export function buildMarkerPath(points: readonly ChartPoint[], shape: MarkerShape): string {
  return points.map((point) => `M${formatPoint(point)}${MARKER_SHAPES[shape]}`).join('');
}

export function buildLinePath(points: readonly ChartPoint[]): string {
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join('');
}
