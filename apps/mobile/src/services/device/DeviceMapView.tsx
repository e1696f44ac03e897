export function DeviceMapView() {
  return null;
}
