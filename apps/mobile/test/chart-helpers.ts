import { act, fireEvent } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, screen } from './test-phone';

export const CHART_WIDTH = 320;

/** Finds the chart and gives it a width, without which it draws nothing. */
export async function findChart() {
  const chart = await screen.findByRole('adjustable');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  await advanceTime();
  return chart;
}

export const getChartCanvas = () => screen.getByTestId('chart-canvas', { includeHiddenElements: true });

export const getSpokenSelection = (): string => screen.getByRole('adjustable').props['aria-valuetext'];

export async function dragChartTo(x: number) {
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x }, { x }]));
  await advanceTime(100);
}

export function stepChart(actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}
