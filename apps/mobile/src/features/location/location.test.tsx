import { BUSHY_PARK, createLinkedPhone, getCamera, moveMap, WINCHESTER } from '@test/map-helpers';
import { advanceTime, press, pressTab, screen } from '@test/test-phone';
import { act } from '@testing-library/react-native';

type Phone = Awaited<ReturnType<typeof createLinkedPhone>>;

async function deliverFix(phone: Phone, position = WINCHESTER) {
  act(() => phone.services.location.moveTo(position));
  await advanceTime();
}

async function launchWithoutFix() {
  const phone = await createLinkedPhone();
  phone.services.location.permission.status = 'granted';
  await phone.launch('/map');
  return phone;
}

test('the permission is requested only after the explanation is pressed', async () => {
  const phone = await createLinkedPhone();
  phone.services.location.moveTo(WINCHESTER);
  await phone.launch('/map');
  expect(phone.services.location.requestPermission).not.toHaveBeenCalled();

  await press(/^Use my location, It finds your nearest events and never leaves your phone/);

  expect(getCamera()).toMatchObject(WINCHESTER);
  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
});

test('a refusal leads to Settings, and the permission is read again on return', async () => {
  const phone = await createLinkedPhone();
  const { location, links } = phone.services;
  location.permission.answer = 'denied';
  location.moveTo(WINCHESTER);
  await phone.launch('/map');
  await press(/^Use my location/);

  await press(/^Location isn’t allowed/);
  expect(links.openSettings).toHaveBeenCalledTimes(1);
  await phone.setForeground(false);
  location.permission.status = 'granted';
  await phone.setForeground(true);

  expect(screen.getByLabelText(/^Bushy Park, 78 km away/)).toBeOnTheScreen();
});

test('a withdrawn permission removes the dot and the distances', async () => {
  const phone = await createLinkedPhone(WINCHESTER);
  await phone.launch('/map');

  await phone.setForeground(false);
  phone.services.location.permission.status = 'denied';
  await phone.setForeground(true);

  expect(screen.queryAllByLabelText(/Your location| away/)).toEqual([]);
});

test('services that are off lead to the switch, and are noticed when turned on', async () => {
  const phone = await createLinkedPhone(WINCHESTER);
  const { location } = phone.services;
  location.device.isEnabled = false;
  await phone.launch('/map');

  await press(/^Location Services are off/);
  expect(location.requestServices).toHaveBeenCalledTimes(1);
  location.device.isEnabled = true;
  await advanceTime(5000);

  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
});

test('the map waits at the home event for the first fix and then centres on it', async () => {
  const phone = await launchWithoutFix();
  expect(screen.getByText('Finding where you are…')).toBeOnTheScreen();
  expect(getCamera()).toMatchObject(BUSHY_PARK);

  await deliverFix(phone);

  expect(getCamera()).toMatchObject(WINCHESTER);
});

test('a late fix leaves a map that the user has moved, until recentre is pressed', async () => {
  const phone = await launchWithoutFix();
  const userCamera = { lat: 54, lng: -1, zoom: 9 };
  await moveMap(userCamera);

  await deliverFix(phone);
  expect(getCamera()).toEqual(userCamera);

  await press('Centre on my location');
  expect(getCamera()).toMatchObject(WINCHESTER);
});

test('a fix within the view updates the distances but not the camera', async () => {
  const phone = await createLinkedPhone(BUSHY_PARK);
  await phone.launch('/map');

  await deliverFix(phone, { ...BUSHY_PARK, lat: BUSHY_PARK.lat + 0.009 });

  expect(screen.getByLabelText(/^Bushy Park, 1.0 km away/)).toBeOnTheScreen();
  expect(getCamera()).toMatchObject(BUSHY_PARK);
});

test('the map follows a user who travels out of the view', async () => {
  const phone = await createLinkedPhone(BUSHY_PARK);
  await phone.launch('/map');

  await deliverFix(phone);

  expect(getCamera()).toMatchObject(WINCHESTER);
});

test('the position is watched only while the map is in front', async () => {
  const phone = await createLinkedPhone(WINCHESTER);
  const { watchers } = phone.services.location;
  await phone.launch('/map');
  expect(watchers.size).toBe(1);

  await phone.setForeground(false);
  expect(watchers.size).toBe(0);
  await phone.setForeground(true);
  expect(watchers.size).toBe(1);

  await pressTab('Home');
  expect(watchers.size).toBe(0);
});

test('the position reaches neither the server nor storage', async () => {
  const phone = await createLinkedPhone({ lat: 51.987654, lng: -0.5 });
  await phone.launch('/map');
  await deliverFix(phone, { lat: 51.987655, lng: -0.5 });
  await advanceTime(5000);

  const { storage, secureStorage } = phone.services;
  const writtenText = JSON.stringify([phone.server.requests, [...storage.items], [...secureStorage.items]]);
  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  expect(writtenText).not.toContain('51.98765');
});
