import type { ComponentType, Ref } from 'react';

export interface PageBrowserHandle {
  /** The HTML of the current page. Nothing leaves the browser except in answer to this call. */
  readHtml(): Promise<string>;
  goBack(): void;
}

export interface PageBrowserProps {
  ref: Ref<PageBrowserHandle>;
  /** The only address that the browser opens without a tap in the page. */
  initialUrl: string;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
  onNavigate: (state: { url: string; canGoBack: boolean }) => void;
  /** Called when no page could be shown. An HTTP error page is shown like any other. */
  onFailure: () => void;
}

/** Fills its parent. */
export type PageBrowserComponent = ComponentType<PageBrowserProps>;

/** A temporary copy of a web page. */
export interface PageFile {
  byteCount: number;
  /** The value to append to a FormData. */
  formPart: Blob;
  remove(): void;
}

export interface PageFiles {
  /** Gives null when the user cancels. */
  pickFile(): Promise<PageFile | null>;
  createFile(html: string): PageFile;
}
