import { launchLinkedPhone, screen } from '@test/test-phone';
import { within } from '@testing-library/react-native';

test('acceptance check 4: of 25:10, 24:05 and 24:05, only the earlier 24:05 is flagged PB', async () => {
  await launchLinkedPhone('/results');

  const rows = (await screen.findAllByTestId('result-row')).map((row) => within(row));

  expect(rows.map((row) => row.getByText(/^\d\d:\d\d$/).props.children)).toEqual(['24:05', '24:05', '25:10']);
  expect(rows.map((row) => row.queryByText('PB') !== null)).toEqual([false, true, false]);
});
