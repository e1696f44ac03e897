import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ColorSchemeContext, type ColorScheme } from '@/theme';

import type { MapMarker, MapViewProps } from '../map-view';
import { DeviceMapView } from './DeviceMapView';

const mockAnimateToRegion = jest.fn();
const mockRenderMarker = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="native-map" {...props} />;
    },
    Marker(props: object) {
      mockRenderMarker(props);
      return <View testID="native-marker" {...props} />;
    },
  };
});

const MARKER: MapMarker = {
  key: 'pin/1',
  label: 'Bushy Park',
  lat: 51,
  lng: 0,
  zIndex: 2,
  content: <Text>B</Text>,
};
/** At zoom 10, 512 points span two of the world's 1,024 tiles. */
const SPAN_DEGREES = 360 / 512;

const baseProps: MapViewProps = {
  camera: { lat: 51, lng: 0, zoom: 10 },
  size: { width: 512, height: 800 },
  padding: { top: 100, bottom: 300 },
  markers: [MARKER],
  onCameraChange: jest.fn(),
  onMarkerPress: jest.fn(),
};

function buildMap(overrides: Partial<MapViewProps> = {}, scheme: ColorScheme = 'light') {
  return (
    <ColorSchemeContext value={scheme}>
      <DeviceMapView {...baseProps} {...overrides} />
    </ColorSchemeContext>
  );
}

const getNativeMap = () => screen.getByTestId('native-map');

function renderReadyMap() {
  render(buildMap());
  fireEvent(getNativeMap(), 'layout');
  fireEvent(getNativeMap(), 'mapReady');
}

function reportRegion(longitude: number, longitudeDelta: number) {
  fireEvent(getNativeMap(), 'regionChangeComplete', {
    latitude: -17,
    longitude,
    latitudeDelta: 1,
    longitudeDelta,
  });
}

beforeEach(() => jest.clearAllMocks());

test('neither pads nor moves the map before it has loaded and has a size', () => {
  render(buildMap());
  fireEvent(getNativeMap(), 'mapReady');

  expect(getNativeMap().props.mapPadding).toBeUndefined();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('pads the ready map and centres the camera within the padding, without animation', () => {
  renderReadyMap();

  expect(getNativeMap().props.mapPadding).toEqual({ top: 100, bottom: 300, left: 0, right: 0 });
  expect(mockAnimateToRegion.mock.calls).toEqual([
    [expect.objectContaining({ latitude: 51, longitude: 0, longitudeDelta: SPAN_DEGREES }), 0],
  ]);
});

test('animates to a new camera', () => {
  renderReadyMap();

  screen.rerender(buildMap({ camera: { lat: 52, lng: 1, zoom: 11 } }));

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: 52, longitudeDelta: SPAN_DEGREES / 2 }),
    400,
  );
});

test('does not move to a camera that it reported itself', () => {
  renderReadyMap();
  reportRegion(10, SPAN_DEGREES);

  screen.rerender(buildMap({ camera: jest.mocked(baseProps.onCameraChange).mock.lastCall![0] }));

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('ignores the region that the map reports before it is ready', () => {
  render(buildMap());

  reportRegion(0, 120);

  expect(baseProps.onCameraChange).not.toHaveBeenCalled();
});

test.each([
  ['iOS', SPAN_DEGREES],
  ['Android', SPAN_DEGREES - 360],
])('reads the zoom of a region across longitude 180 as %s reports it', (_, longitudeDelta) => {
  renderReadyMap();

  reportRegion(179.9, longitudeDelta);

  expect(baseProps.onCameraChange).toHaveBeenCalledWith({ lat: -17, lng: 179.9, zoom: 10 });
});

test('reports a pressed marker by its key', () => {
  renderReadyMap();

  fireEvent(getNativeMap(), 'markerPress', {
    nativeEvent: { id: screen.getByTestId('native-marker').props.identifier },
  });

  expect(baseProps.onMarkerPress).toHaveBeenCalledWith('pin/1');
});

test('labels the content of a marker, which is the view that VoiceOver reaches', () => {
  renderReadyMap();

  const marker = within(screen.getByTestId('native-marker'));
  expect(marker.getByRole('button', { name: 'Bushy Park' })).toHaveTextContent('B');
});

test('renders a marker again only when it changes', () => {
  renderReadyMap();

  screen.rerender(buildMap({ markers: [{ ...MARKER, content: <Text>B</Text> }] }));
  expect(mockRenderMarker).toHaveBeenCalledTimes(1);

  screen.rerender(buildMap({ markers: [{ ...MARKER, lat: 52 }] }));
  expect(mockRenderMarker).toHaveBeenCalledTimes(2);
});

test('recreates the map at the current camera when the colour scheme changes', () => {
  renderReadyMap();

  screen.rerender(buildMap({ camera: { lat: 52, lng: 1, zoom: 11 } }, 'dark'));

  expect(getNativeMap().props).toMatchObject({ userInterfaceStyle: 'dark', initialRegion: { latitude: 52 } });
});

test('offers no toolbar with directions and leaves the camera to the app', () => {
  renderReadyMap();

  expect(getNativeMap().props).toMatchObject({
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    rotateEnabled: false,
  });
});
