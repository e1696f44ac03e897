import { darkColors, lightColors, textVariants, type ColorName } from './tokens';

const SURFACES: ColorName[] = ['background', 'card', 'fill', 'accentTint'];

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ...SURFACES.flatMap((surface) =>
    (['text', 'textSecondary', 'accentText', 'successText', 'warningText', 'errorText'] as const).map(
      (text): [ColorName, ColorName] => [text, surface],
    ),
  ),
  ['onAccent', 'accent'],
  ['onHero', 'hero'],
  ['onHeroSecondary', 'hero'],
  ['accent', 'hero'],
  ['onInverse', 'inverse'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['successText', 'successTint'],
  ['warningText', 'warningTint'],
  ['errorText', 'errorTint'],
];

function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrastRatio(first: string, second: string) {
  const luminances = [computeLuminance(first) + 0.05, computeLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_, colors) => {
  test.each(TEXT_ON_BACKGROUND)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(computeContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test('no text variant is smaller than 11 points', () => {
  expect(Math.min(...Object.values(textVariants).map(({ fontSize }) => fontSize))).toBeGreaterThanOrEqual(11);
});
