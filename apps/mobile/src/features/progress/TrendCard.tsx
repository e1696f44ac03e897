export function TrendCard(_props: { athleteId: string }) {
  return null;
}
