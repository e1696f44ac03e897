export function ChallengeTiles(_props: { athleteId: string }) {
  return null;
}
