let isImportRequested = false;

/** Welcome cannot open Import itself: that route exists only once the user is signed in. */
export function requestImportAfterSignIn(isRequested: boolean): void {
  isImportRequested = isRequested;
}

/** Returns true at most once per request. */
export function consumeImportRequest(): boolean {
  const wasRequested = isImportRequested;
  isImportRequested = false;
  return wasRequested;
}
