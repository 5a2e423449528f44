import { colorsByScheme } from './colors';
import { toneColors } from './tones';

const MIN_AA_CONTRAST = 4.5;

const TEXT_COLORS = ['text', ...Object.values(toneColors).map(({ foreground }) => foreground)];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) =>
    ['background', 'surface', 'surfaceVariant'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(toneColors),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onLiquid', background: 'liquid' },
  { foreground: 'text', background: 'surfaceRaised' },
];

/** WCAG's relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])('text has AA contrast in the %s theme', (scheme) => {
  const colors = colorsByScheme[scheme];

  const failingPairs = COLOR_PAIRS.filter(
    ({ foreground, background }) =>
      calculateContrast(colors[foreground], colors[background]) < MIN_AA_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
