import { router } from 'expo-router';

export const ACHIEVEMENT_VIEWS = [
  { value: 'alphabet', label: 'Alphabet' },
  { value: 'bingo', label: 'Bingo' },
  { value: 'milestones', label: 'Milestones' },
] as const;

export type AchievementView = (typeof ACHIEVEMENT_VIEWS)[number]['value'];

export function parseAchievementView(parameter: unknown): AchievementView {
  return ACHIEVEMENT_VIEWS.find(({ value }) => value === parameter)?.value ?? 'alphabet';
}

export function openAchievements(view: AchievementView): void {
  router.navigate({ pathname: '/achievements', params: { view } });
}
