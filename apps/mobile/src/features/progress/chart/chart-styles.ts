import type { ColorName } from '@/theme';

import type { MarkerShape } from './marker-paths';

export interface LineStyle {
  color: ColorName;
  width: number;
  dashes?: string;
}

export interface MarkerStyle {
  shape: MarkerShape;
  stroke: ColorName;
  strokeWidth: number;
  fill: ColorName;
}

export const LINE_STYLES = {
  average: { color: 'text', width: 2.5 },
  secondAverage: { color: 'accentLine', width: 3, dashes: '5,6' },
  best: { color: 'accentLine', width: 1.5, dashes: '4,5' },
} satisfies Record<string, LineStyle>;

export const MARKER_STYLES = {
  run: { shape: 'dot', stroke: 'chartPoint', strokeWidth: 5, fill: 'chartPoint' },
  walkOrJog: { shape: 'diamond', stroke: 'textSecondary', strokeWidth: 1.5, fill: 'card' },
  above: { shape: 'triangleUp', stroke: 'textSecondary', strokeWidth: 1, fill: 'textSecondary' },
  below: { shape: 'triangleDown', stroke: 'textSecondary', strokeWidth: 1, fill: 'textSecondary' },
  walkOrJogAbove: { shape: 'triangleUp', stroke: 'textSecondary', strokeWidth: 1.5, fill: 'card' },
  walkOrJogBelow: { shape: 'triangleDown', stroke: 'textSecondary', strokeWidth: 1.5, fill: 'card' },
} satisfies Record<string, MarkerStyle>;

export type MarkerKind = keyof typeof MARKER_STYLES;
