import { type Theme, themes } from './theme';

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(colorPair: string[]): number {
  const luminances = colorPair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listColorPairs({ colors, tones }: Theme): string[][] {
  const toneColors = Object.values(tones);
  const textColors = [
    colors.text,
    colors.textSecondary,
    colors.textMuted,
    ...toneColors.map(tone => tone.text),
  ];
  return [
    ...textColors.flatMap(text =>
      [colors.page, colors.card, colors.input].map(background => [
        text,
        background,
      ]),
    ),
    ...toneColors.map(tone => [tone.text, tone.tint]),
    [colors.onSolid, tones.primary.solid],
    [colors.text, colors.raised],
    [colors.onToast, colors.toast],
    [colors.toastAction, colors.toast],
  ];
}

test.each(['light', 'dark'] as const)(
  'every %s text color reaches 4.5:1',
  scheme => {
    expect(
      listColorPairs(themes[scheme]).filter(pair => getContrast(pair) < 4.5),
    ).toEqual([]);
  },
);
