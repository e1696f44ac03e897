import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { PageBrowserHandle } from '../pages';
import { DevicePageBrowser } from './DevicePageBrowser';

const mockInjectJavaScript = jest.fn<void, [string]>();

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return createElement('WebView', { testID: 'web-view', ...props });
    },
  };
});

beforeEach(() => {
  jest.useFakeTimers();
  mockInjectJavaScript.mockClear();
});

function renderBrowser(): PageBrowserHandle {
  const ref = createRef<PageBrowserHandle>();
  const listeners = { onProgress: jest.fn(), onNavigate: jest.fn(), onFailure: jest.fn() };
  render(<DevicePageBrowser ref={ref} initialUrl="https://results.example/" {...listeners} />);
  return ref.current!;
}

const postMessage = (data: string) =>
  fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });

function runInjectedScript(document: object) {
  const [script] = mockInjectJavaScript.mock.lastCall!;
  new Function('window', 'document', script)({ ReactNativeWebView: { postMessage } }, document);
}

test('only the answer to readHtml is accepted as the page', async () => {
  const browser = renderBrowser();
  postMessage('<html>Unrequested</html>');
  expect(mockInjectJavaScript).not.toHaveBeenCalled();

  const html = browser.readHtml();
  postMessage('<html>Unrequested</html>');
  runInjectedScript({ readyState: 'complete', documentElement: { outerHTML: '<html>Żary</html>' } });

  await expect(html).resolves.toBe('<html>Żary</html>');
});

test('a page that is still being parsed is read once it is whole', async () => {
  const html = renderBrowser().readHtml();
  const documentElement = { outerHTML: '<html>Part</html>' };
  const addEventListener = jest.fn();

  runInjectedScript({ readyState: 'loading', documentElement, addEventListener });
  documentElement.outerHTML = '<html>Whole</html>';
  addEventListener.mock.lastCall[1]();

  await expect(html).resolves.toBe('<html>Whole</html>');
});

test('a page that does not answer times out', async () => {
  const html = renderBrowser().readHtml();

  jest.runAllTimers();

  await expect(html).rejects.toThrow('did not answer');
});

test.each([
  ['https://results.example/page', true],
  ['http://results.example/', false],
  ['intent://scan', false],
  ['file:///data/page.html', false],
])('a navigation to %s is allowed: %s', (url, expected) => {
  renderBrowser();

  expect(screen.getByTestId('web-view').props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});
