import { palettes, tones } from './tokens';

const TEXT_COLORS = ['text', 'textMuted', 'accentText', 'success', 'warning', 'danger'];
const SURFACE_COLORS = ['background', 'surface', 'surfaceRaised'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['onAccent', 'accent'],
  ['onAccentMuted', 'accent'],
  ['onMedia', 'mediaBackground'],
];

/** The relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(palettes))('in the %s theme', (_, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5:1', (foreground, background) => {
    const luminances = [colors[foreground], colors[background]].map(computeLuminance);

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
