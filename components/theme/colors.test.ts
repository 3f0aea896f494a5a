import {
  colorsByScheme,
  STATUS_FILL_ALPHA,
  statusPalette,
  withAlpha,
  type ColorToken,
} from './colors';
import { toneTokens } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
}

function computeLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: number[], second: number[]): number {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textTokens: ColorToken[] = [
  'heading',
  'text',
  'textSecondary',
  'primary',
  'success',
  'warning',
  'danger',
];
const groundTokens: ColorToken[] = ['background', 'surface', 'field'];

const tokenPairs: (readonly [ColorToken, ColorToken])[] = [
  ...textTokens.flatMap((text) => groundTokens.map((ground) => [text, ground] as const)),
  ...Object.values(toneTokens).map(({ text, tint }) => [text, tint] as const),
  ['textSecondary', 'emptyBox'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onBrand', 'selected'],
  ['onBrandSecondary', 'brand'],
];

describe.each(Object.entries(colorsByScheme))('%s scheme', (_, colors) => {
  it.each(tokenPairs)('keeps %s legible on %s', (text, ground) => {
    const actual = computeContrast(parseChannels(colors[text]), parseChannels(colors[ground]));

    expect(actual).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(statusPalette)('keeps text legible on a $name status fill', ({ hex }) => {
    const background = parseChannels(colors.background);
    const fill = parseChannels(hex).map(
      (channel, index) =>
        channel * STATUS_FILL_ALPHA + (background[index] ?? 0) * (1 - STATUS_FILL_ALPHA),
    );

    const actual = computeContrast(parseChannels(colors.text), fill);

    expect(actual).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe('withAlpha', () => {
  it('pads a small alpha to two digits', () => {
    expect(withAlpha('#30DA88', 0.02)).toBe('#30DA8805');
  });
});
