import type { ImportSummary } from '@saturday-five/shared';
import { useMutation } from '@tanstack/react-query';

import { refreshAthlete } from '@/features/live/refresh-queries';
import { useRuntime, type Runtime } from '@/runtime';
import type { PageBrowserHandle, PageFile, PageFiles } from '@/services';

import { PageError } from './import-errors';
import { recordImport } from './recent-imports';

/** The server's limit. */
export const MAX_PAGE_BYTE_COUNT = 5 * 1024 * 1024;

type PageSource = 'file' | PageBrowserHandle;

async function readPage(pageFiles: PageFiles, source: PageSource): Promise<PageFile | null> {
  try {
    return source === 'file' ? await pageFiles.pickFile() : pageFiles.createFile(await source.readHtml());
  } catch {
    throw new PageError(source === 'file' ? 'unreadable_file' : 'unreadable_page');
  }
}

async function uploadPage({ api }: Runtime, athleteId: string, file: PageFile): Promise<ImportSummary> {
  try {
    if (file.byteCount === 0) throw new PageError('empty_file');
    if (file.byteCount > MAX_PAGE_BYTE_COUNT) throw new PageError('too_large');
    const form = new FormData();
    form.append('file', file.formPart);
    return await api.importResults(athleteId, form);
  } finally {
    file.remove();
  }
}

/** Imports a page for `athleteId`. Its data is null when the user closed the file picker. */
export function useImport(athleteId: string) {
  const runtime = useRuntime();
  const { haptics, pageFiles } = runtime.services;
  return useMutation({
    async mutationFn(source: PageSource) {
      const file = await readPage(pageFiles, source);
      if (!file) return null;
      const summary = await uploadPage(runtime, athleteId, file);
      await recordImport(runtime, athleteId);
      await refreshAthlete(runtime, athleteId);
      haptics.signalSuccess();
      return summary;
    },
    onError: () => haptics.signalError(),
  });
}
