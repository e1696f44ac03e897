import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { PageBrowserProps, PageFile } from '@/services';

/** A test drives it with `fireEvent(screen.getByTestId('page-browser'), 'progress', 1)` and the like. */
export function createFakePageBrowser() {
  const handle = { readHtml: jest.fn(async () => '<html></html>'), goBack: jest.fn() };
  function FakePageBrowser({ ref, ...props }: PageBrowserProps) {
    useImperativeHandle(ref, () => handle);
    return <View testID="page-browser" {...props} />;
  }
  return Object.assign(FakePageBrowser, handle);
}

/** `state.pickedByteCount` is the size of the file that the user picks; null cancels the picker. */
export function createFakePageFiles() {
  const state = { pickedByteCount: 1000 as number | null, temporaryFileCount: 0 };
  function createTemporaryFile(byteCount: number): PageFile {
    state.temporaryFileCount++;
    return { byteCount, formPart: new Blob([]), remove: () => void state.temporaryFileCount-- };
  }
  return {
    state,
    pickFile: async () =>
      state.pickedByteCount === null ? null : createTemporaryFile(state.pickedByteCount),
    createFile: (html: string) => createTemporaryFile(html.length),
  };
}
