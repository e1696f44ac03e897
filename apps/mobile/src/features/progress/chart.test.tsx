import { buildWeeklyResults } from '@saturday-five/shared/testing';
import {
  CHART_WIDTH,
  dragChartTo,
  findChart,
  getChartCanvas,
  getSpokenSelection,
  stepChart,
} from '@test/chart-helpers';
import { launchWithResults } from '@test/result-helpers';
import { press, pressTab, screen } from '@test/test-phone';
import { act } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { VictoryLine } from 'victory-native';

import { CHART_PADDING } from './chart/chart-layout';
import { ChartCanvas } from './chart/ChartCanvas';
import { Markers } from './chart/ChartMarks';

const HIDDEN = { includeHiddenElements: true };

async function openChart(...args: Parameters<typeof buildWeeklyResults>) {
  const phone = await launchWithResults(buildWeeklyResults(...args), '/athletes/A100/progress');
  await findChart();
  return phone;
}

function listMarkers(shape: string) {
  return getChartCanvas()
    .findAllByType(Markers)
    .flatMap(({ props }) => (props.markStyle.shape === shape ? props.points : []));
}

test('the chart speaks a summary', async () => {
  await openChart([1510, 1445, 1445]);

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Chart of 5k time: 3 results from Saturday 26 December 2026 to Saturday 9 January 2027. ' +
      'The average went from 25 minutes 10 seconds to 24 minutes 27 seconds. Personal best 24 minutes 5 seconds.',
  );
});

test('a drag moves the readout to the nearest result', async () => {
  await openChart([1510, 1445, 1460]);
  expect(screen.getByTestId('chart-readout')).toHaveTextContent(/Sat 9 Jan.*24:20/);

  await dragChartTo(CHART_WIDTH / 2);

  expect(screen.getByTestId('chart-readout')).toHaveTextContent(/Sat 2 Jan.*24:05PB.*24:38/);
});

test('a tap selects a result', async () => {
  await openChart([1510, 1445, 1460]);

  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 0 }, { x: 0 }]));

  expect(screen.getByTestId('chart-readout')).toHaveTextContent(/26 Dec 2026.*25:10/);
});

test('a drag gives one haptic tick per result that it reaches', async () => {
  const { services } = await openChart([1510, 1445, 1460]);

  for (const x of [CHART_WIDTH, CHART_WIDTH / 2, CHART_WIDTH / 2 + 5, 0]) await dragChartTo(x);

  expect(services.haptics.signalSelection).toHaveBeenCalledTimes(2);
});

test('the readout opens the selected result', async () => {
  await openChart([1510, 1445, 1460]);
  await dragChartTo(0);

  await press(/^Open result/);

  expect(screen).toHavePathname('/athletes/A100/results/2026-12-26_1');
});

test('a screen reader steps through the results and stops at the first', async () => {
  await openChart([1510, 1445]);

  stepChart('decrement');
  stepChart('decrement');
  expect(getSpokenSelection()).toMatch(/2 January 2027, 25 minutes 10 seconds/);

  stepChart('increment');
  expect(getSpokenSelection()).toMatch(/9 January 2027, 24 minutes 5 seconds, personal best/);
});

test('a drag does not re-render the series, and a change of range does', async () => {
  await openChart(Array(60).fill(1500));
  const getCanvasProps = () => screen.UNSAFE_getByType(ChartCanvas).props;
  const initialProps = getCanvasProps();
  const initialSelection = getSpokenSelection();

  for (const x of [100, 150, 200]) await dragChartTo(x);
  expect(getSpokenSelection()).not.toBe(initialSelection);
  expect(getCanvasProps()).toBe(initialProps);

  await pressTab('3 months');
  expect(getCanvasProps()).not.toBe(initialProps);
});

test('the chart has as many elements with 1,000 results as with 10', async () => {
  async function countElements(resultCount: number) {
    // Both histories cover the same dates and times, so their axes have the same ticks.
    const results = Array.from({ length: 1000 }, (_, index) => 1500 + (index % 2) * 60);
    const history = buildWeeklyResults(results).filter((_, index) => index % (999 / (resultCount - 1)) === 0);
    await launchWithResults(history, '/athletes/A100/progress');
    await pressTab('All');
    const chart = await findChart();
    expect(listMarkers('dot')).toHaveLength(resultCount);
    const elementCount = chart.findAll(() => true).length;
    screen.unmount();
    return elementCount;
  }

  expect(await countElements(1000)).toBe(await countElements(10));
});

test('the average of 1,000 runs has under 100 vertices and ends on the current average', async () => {
  await openChart([...Array(999).fill(1500), 1450]);
  await pressTab('All');

  const vertices = screen.UNSAFE_getByType(VictoryLine).props.data;

  expect(vertices.length).toBeLessThan(100);
  expect(vertices.at(-1).y).toBe(1490);
});

test('59:59 after four runs of 25:00 is pinned to the top edge and counts in the average', async () => {
  await openChart([1500, 1500, 1500, 1500, 3599]);

  expect(listMarkers('triangleUp')).toEqual([
    { x: expect.any(Number), y: expect.closeTo(CHART_PADDING.top) },
  ]);
  expect(screen.getByText('Off the scale', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByLabelText('Average of 5, 32 minutes 0 seconds')).toBeOnTheScreen();
});

test('two equal times are drawn level, inside the plot', async () => {
  await openChart([1500, 1500]);

  expect(listMarkers('dot')).toEqual([
    { x: CHART_PADDING.left, y: expect.closeTo(98) },
    { x: CHART_WIDTH - CHART_PADDING.right, y: expect.closeTo(98) },
  ]);
});

test('a jog has its own marker and is not the PB', async () => {
  await openChart([1500, 1520, { timeSeconds: 1490, activityType: 'jog' }]);

  expect(listMarkers('diamond')).toHaveLength(1);
  expect(screen.getByTestId('chart-readout')).toHaveTextContent(/24:50Jog$/);
  expect(screen.getByLabelText('Personal best, 25 minutes 0 seconds')).toBeOnTheScreen();
});

test('the PB marker is drawn only when the PB is in the range', async () => {
  await openChart([{ runDate: '2024-05-04', timeSeconds: 1400 }, 1500, 1520]);
  expect(screen.queryByTestId('best-marker', HIDDEN)).not.toBeOnTheScreen();

  await pressTab('All');

  expect(screen.getByTestId('best-marker', HIDDEN)).toBeOnTheScreen();
});

test('the legend names the number of runs in a short history’s average', async () => {
  await openChart([1500, 1490]);

  expect(screen.queryByText('Average of 5', HIDDEN)).toBeNull();
  expect(screen.getAllByText('Average of 2', HIDDEN)).toHaveLength(2);
});
