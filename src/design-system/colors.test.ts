import { palettes, TONES } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const surfaces = ['background', 'surface', 'surfaceMuted', 'surfaceRaised'];
const tints = TONES.map((tone) => `${tone}Tint`);
const textPairs = [
  ...combineColors(['text', 'textSecondary'], [...surfaces, ...tints]),
  ...combineColors(TONES, surfaces),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...combineColors(['onAccent'], TONES),
  ...combineColors(['onHero', 'onHeroSecondary', 'heroAccent'], ['hero', 'heroMuted', 'toast']),
];

describe.each(Object.entries(palettes))('%s palette', (_scheme, colors) => {
  test.each(textPairs)('%s text on %s has a contrast of 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('a control outline on %s has a contrast of 3:1', (name) => {
    expect(getContrastRatio(colors.borderStrong, colors[name])).toBeGreaterThanOrEqual(3);
  });
});
