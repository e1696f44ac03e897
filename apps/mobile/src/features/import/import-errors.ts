import { describeError } from '@/data';

const MESSAGES = {
  too_large: 'That page is over 5 MB. Save it as “HTML only” and try again.',
  empty_file: 'That file is empty. Save the page again and choose the new copy.',
  unreadable_file: 'We couldn’t open that file. Check that it’s saved on this phone.',
  unreadable_page: 'We couldn’t read the page. Let it finish loading, then try again.',
};

/** A failure on the phone, before anything was uploaded. */
export class PageError extends Error {
  override readonly name = 'PageError';

  constructor(readonly code: keyof typeof MESSAGES) {
    super(`The page was not uploaded: code=${code}`);
  }
}

export function describeImportError(error: unknown): string {
  return error instanceof PageError ? MESSAGES[error.code] : describeError(error);
}
