export function HomeCancellationBanner() {
  return null;
}
