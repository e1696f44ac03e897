import { buildCancellation } from '@saturday-five/shared/testing';
import { BUSHY_PARK, createLinkedPhone, getCamera, NEXT_SATURDAY } from '@test/map-helpers';
import { pressTab, screen } from '@test/test-phone';
import { within } from '@testing-library/react-native';

import { lightColors } from '@/theme';

test('acceptance check 10: a cancelled home event has a banner with the reason on Home and a red pin on Map', async () => {
  const phone = await createLinkedPhone();
  phone.server.state.cancellations = [buildCancellation({ date: NEXT_SATURDAY, reason: 'Flooded course' })];
  await phone.launch();

  expect(await screen.findByText('Bushy Park is cancelled on Saturday')).toBeOnTheScreen();
  expect(screen.getByText(/^Flooded course/)).toBeOnTheScreen();

  await pressTab('Map');
  const marker = await screen.findByRole('button', { name: /^Pin: Bushy Park, cancelled on Saturday/ });
  expect(within(marker).getByTestId('pin')).toHaveStyle({ backgroundColor: lightColors.danger });
});

test('acceptance check 11: with location denied, Map centres on the home event and lists no distances', async () => {
  const phone = await createLinkedPhone();
  phone.services.location.permission.status = 'denied';
  await phone.launch();

  await pressTab('Map');

  expect(await screen.findByText('Location isn’t allowed')).toBeOnTheScreen();
  expect(getCamera()).toMatchObject(BUSHY_PARK);
  expect(screen.queryByText('Nearest')).toBeNull();
  expect(screen.queryAllByText(/\b(km|mi)\b/)).toEqual([]);
  expect(screen.queryAllByLabelText(/ away/)).toEqual([]);
});
