import { computeWorldSize, type Size, type WorldPoint } from '@saturday-five/shared';
import { geoMercator, geoPath } from 'd3-geo';
import clamp from 'lodash/clamp';
import once from 'lodash/once';
import { feature, mesh } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

import { useTheme } from '@/theme';

const PALETTES = {
  light: { water: '#C6DFF0', land: '#E9EEE2', border: '#C9CCC2', grid: 'rgba(24, 24, 27, 0.06)' },
  dark: { water: '#0D1822', land: '#212326', border: '#41444A', grid: 'rgba(250, 250, 250, 0.05)' },
};

const PATH_SIZE = 4096;
/** The atlas is accurate to a few kilometres, so its coasts fade out before they would misplace a park. */
const COAST_FADE_ZOOM = 9;
const MIN_GRID_SPACING = 28;

type Topology = Parameters<typeof mesh>[0];

const getPaths = once(() => {
  const topology = atlas as unknown as Topology;
  const { land, countries } = topology.objects;
  const projection = geoMercator()
    .scale(PATH_SIZE / (2 * Math.PI))
    .translate([PATH_SIZE / 2, PATH_SIZE / 2]);
  const drawPath = geoPath(projection).digits(2);
  return {
    land: drawPath(feature(topology, land!)) ?? '',
    borders: drawPath(mesh(topology, countries as never, (left, right) => left !== right)) ?? '',
  };
});

interface PreviewMapGroundProps {
  /** The screen position of the world's top left corner. */
  origin: WorldPoint;
  zoom: number;
  size: Size;
}

/** Land, water, borders and a grid that shows movement where the atlas has no detail. */
export function PreviewMapGround({ origin, zoom, size }: PreviewMapGroundProps) {
  const palette = PALETTES[useTheme().scheme];
  const worldSize = computeWorldSize(zoom);
  const coastOpacity = clamp(COAST_FADE_ZOOM + 1 - zoom, 0, 1);
  const spacing = MIN_GRID_SPACING * 2 ** (zoom % 1);
  return (
    <svg aria-hidden {...size} style={{ position: 'absolute', background: palette.land }}>
      {coastOpacity > 0 && (
        <g opacity={coastOpacity}>
          <rect {...size} fill={palette.water} />
          {[-1, 0, 1].map((copy) => (
            <g
              key={copy}
              transform={`translate(${origin.x + copy * worldSize} ${origin.y}) scale(${worldSize / PATH_SIZE})`}
            >
              <path d={getPaths().land} fill={palette.land} />
              <path
                d={getPaths().borders}
                fill="none"
                stroke={palette.border}
                vectorEffect="non-scaling-stroke"
              />
            </g>
          ))}
        </g>
      )}
      <pattern
        id="map-grid"
        patternUnits="userSpaceOnUse"
        x={origin.x % spacing}
        y={origin.y % spacing}
        width={spacing}
        height={spacing}
      >
        <path d={`M${spacing} 0.5H0.5V${spacing}`} fill="none" stroke={palette.grid} />
      </pattern>
      <rect {...size} fill="url(#map-grid)" />
    </svg>
  );
}
