import type { Result } from '@saturday-five/shared';
import { act, fireEvent } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addFollow } from './friend-fixtures';
import { advanceTime, createTestPhone, screen } from './test-phone';

export const CHART_WIDTH = 320;

/** Launches as A100, with `results` as every result on the server. */
export async function launchWithResults(initialUrl: string, results: Result[], followedIds: string[] = []) {
  const phone = createTestPhone();
  phone.server.state.results = results;
  const account = await phone.link();
  for (const athleteId of followedIds) addFollow(account, athleteId);
  await phone.launch(initialUrl);
  return phone;
}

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
