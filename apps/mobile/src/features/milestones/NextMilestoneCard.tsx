export function NextMilestoneCard(_props: { athleteId: string }) {
  return null;
}
