import { useImperativeHandle } from 'react';

import type { PageBrowserProps } from '@/services';

import { renderSampleResultsPage } from './sample-results-page';

/**
 * Shows a local sample page for the number in `initialUrl`, and never loads that address. Set the
 * localStorage key `preview.browser` to "loading" or "failed" to see those states.
 */
export function PreviewPageBrowser({ ref, initialUrl, onProgress, onFailure }: PageBrowserProps) {
  const html = renderSampleResultsPage(`A${/\d+/.exec(initialUrl)?.[0]}`);
  const state = localStorage.getItem('preview.browser');
  useImperativeHandle(ref, () => ({ readHtml: async () => html, goBack: () => {} }));
  return (
    <iframe
      title="Sample results page"
      sandbox=""
      srcDoc={state ? '' : html}
      style={{ flex: 1, border: 0, background: 'white' }}
      onLoad={() => (state === 'failed' ? onFailure() : onProgress(state === 'loading' ? 0.3 : 1))}
    />
  );
}
