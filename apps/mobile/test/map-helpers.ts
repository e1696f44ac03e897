import type { Camera, Coordinates } from '@saturday-five/shared';
import { fireEvent, within } from '@testing-library/react-native';

import { advanceTime, createTestPhone, screen } from './test-phone';

export const BUSHY_PARK = { lat: 51.410992, lng: -0.335791 };
export const WINCHESTER = { lat: 51.069286, lng: -1.310849 };
export const NEXT_SATURDAY = '2027-01-16';

/** A linked phone that has not launched yet. With `position`, its location is allowed and known. */
export async function createLinkedPhone(position?: Coordinates, athleteId = 'A100') {
  const phone = createTestPhone();
  const account = await phone.link(athleteId);
  if (position) {
    phone.services.location.permission.status = 'granted';
    phone.services.location.moveTo(position);
  }
  return { ...phone, account };
}

export const getCamera = (): Camera => screen.getByTestId('map').props.camera;

/** Pans or zooms the map as the user's fingers would. */
export async function moveMap(camera: Camera) {
  fireEvent(screen.getByTestId('map'), 'touchMove');
  fireEvent(screen.getByTestId('map'), 'cameraChange', camera);
  await advanceTime();
}

/** The spoken label of each element with `testId`, optionally inside the element with `parentTestId`. */
export function listLabels(testId: string, parentTestId?: string): string[] {
  const root = parentTestId ? within(screen.getByTestId(parentTestId)) : screen;
  return root.queryAllByTestId(testId).map(({ props }) => props.accessibilityLabel);
}
