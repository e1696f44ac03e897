import { LINE_STYLES, type LineStyle } from '@/features/progress/chart/chart-styles';

import type { Pair } from './compared-athletes';

/** Solid and dashed, so that the lines differ without colour. */
export const ATHLETE_LINE_STYLES: Pair<LineStyle> = [LINE_STYLES.average, LINE_STYLES.secondAverage];
