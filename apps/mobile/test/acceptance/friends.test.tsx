import { createFollowingPhone, launchFollowingPhone, listFollowedIds } from '@test/friend-fixtures';
import { press, screen, typeText } from '@test/test-phone';

test('acceptance check 7: with the camera denied, Scan shows manual entry and a settings link', async () => {
  const phone = await createFollowingPhone();
  phone.services.scanner.permission.status = 'denied';
  await phone.launch('/friends');

  await press('Add friend');
  await press('Scan barcode');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Athlete number')).toBeOnTheScreen();
  await press('Open Settings');
  expect(phone.services.links.openSettings).toHaveBeenCalledTimes(1);
});

test('acceptance check 8: adding A300 again says "Already following" and leaves the list unchanged', async () => {
  const { account } = await launchFollowingPhone(['A300']);
  const listRowLabels = () =>
    screen.getAllByTestId('friend-row').map(({ props }) => props.accessibilityLabel);
  const expectedLabels = [expect.stringMatching(/^Sam O/), expect.stringMatching(/^You/)];
  expect(listRowLabels()).toEqual(expectedLabels);

  await press('Add friend');
  await typeText('Athlete number', 'A300');
  await press('Follow');
  expect(screen.getByText('Already following')).toBeOnTheScreen();

  await press('Back');
  await press('Discard');
  expect(listRowLabels()).toEqual(expectedLabels);
  expect(listFollowedIds(account)).toEqual(['A300']);
});
