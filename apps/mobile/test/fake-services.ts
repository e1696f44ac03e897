import type { FakeServer } from '@dev/fake-server';
import { createMemoryDisplay } from '@dev/stand-ins/memory-display';

import type { Services } from '@/services';

import { FakeMapView } from './fakes/FakeMapView';
import { createFakeFlag } from './fakes/flag';
import { createFakeLiveSocket } from './fakes/live-socket';
import { createFakeLocation } from './fakes/location';
import { createFakePageBrowser, createFakePageFiles } from './fakes/pages';
import { createFakePushGateway } from './fakes/push-gateway';
import { createFakeScanner } from './fakes/scanner';
import { createMemoryStorage } from './fakes/storage';

export function createFakeServices(server: FakeServer) {
  return {
    api: { baseUrl: 'https://api.example', adapter: server.adapter },
    liveSocket: createFakeLiveSocket(),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    connectivity: createFakeFlag(),
    appState: createFakeFlag(),
    display: createMemoryDisplay(),
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn(), signalError: jest.fn() },
    links: { openSettings: jest.fn(), openUrl: jest.fn() },
    systemUi: { hideSplashScreen: jest.fn(), setAppearance: jest.fn() },
    scanner: createFakeScanner(),
    location: createFakeLocation(),
    MapView: FakeMapView,
    pushGateway: createFakePushGateway(),
    PageBrowser: createFakePageBrowser(),
    pageFiles: createFakePageFiles(),
    crashReporter: { reportError: jest.fn(), recordFailedRequest: jest.fn() },
  } satisfies Services;
}
