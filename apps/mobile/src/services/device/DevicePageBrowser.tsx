import { randomUUID } from 'expo-crypto';
import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { PageBrowserProps } from '../pages';

const READ_TIMEOUT_MS = 15_000;

/** Waits for the end of the document, because outerHTML closes the tags of a partial one. */
function buildReadScript(requestId: string): string {
  return `(function () {
    var postHtml = function () {
      window.ReactNativeWebView.postMessage('${requestId}' + document.documentElement.outerHTML);
    };
    if (document.readyState === 'loading') document.addEventListener('DOMContentLoaded', postHtml);
    else postHtml();
  })(); true;`;
}

export function DevicePageBrowser({ ref, initialUrl, onProgress, onNavigate, onFailure }: PageBrowserProps) {
  const webView = useRef<WebView>(null);
  const handleMessage = useRef<(text: string) => void>(null);

  useImperativeHandle(ref, () => ({
    goBack: () => webView.current?.goBack(),
    readHtml: () =>
      new Promise((resolve, reject) => {
        // Any script in the page can post a message, so the answer must start with this id.
        const requestId = randomUUID();
        const timer = setTimeout(
          () => reject(new Error(`The page did not answer within ${READ_TIMEOUT_MS} ms`)),
          READ_TIMEOUT_MS,
        );
        handleMessage.current = (text) => {
          if (!text.startsWith(requestId)) return;
          clearTimeout(timer);
          resolve(text.slice(requestId.length));
        };
        webView.current?.injectJavaScript(buildReadScript(requestId));
      }),
  }));

  return (
    <WebView
      ref={webView}
      source={{ uri: initialUrl }}
      incognito
      // An address outside the whitelist would open in another app; this refuses it instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => /^(https|about):/.test(url)}
      onMessage={({ nativeEvent }) => handleMessage.current?.(nativeEvent.data)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={onNavigate}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
    />
  );
}
