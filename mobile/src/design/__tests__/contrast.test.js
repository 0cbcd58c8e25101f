import { colors, gradients, modeColors, toneColors, withAlpha } from "@/design/tokens";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const parseChannels = (color) =>
  color.match(/[0-9a-f]{2}/gi).map((pair) => parseInt(pair, 16) / 255);

/** Returns the [r, g, b] of `layers` painted in order. */
function compositeLayers(layers) {
  return layers.map(parseChannels).reduce((below, above) => {
    const alpha = above[3] ?? 1;
    return below.map((channel, index) => above[index] * alpha + channel * (1 - alpha));
  });
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(color, backgroundLayers) {
  const luminances = [[color], backgroundLayers].map(compositeLayers).map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

// The lightest ground in the app: a card at the bottom of the background gradient.
const CARD_LAYERS = [colors.backgroundRaised, colors.surface];
const TEXT_COLORS = [
  "text",
  "textSoft",
  "textMuted",
  "accent",
  "blue",
  "violet",
  "success",
  "warning",
  "danger"
];

test.each(TEXT_COLORS)("%s is readable on a card", (name) => {
  expect(getContrast(colors[name], CARD_LAYERS)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.entries(toneColors))("the %s tone is readable on its own tint", (_, color) => {
  const layers = [...CARD_LAYERS, withAlpha(color, 0.16)];
  expect(getContrast(color, layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.entries(modeColors))("a line number is readable on the %s colour", (_, color) => {
  expect(getContrast(colors.onBright, [color])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(gradients.primary)("white is readable on the primary button's %s", (color) => {
  expect(getContrast(colors.white, [color])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test("the outline of a control is visible on a card", () => {
  expect(getContrast(colors.borderStrong, CARD_LAYERS)).toBeGreaterThanOrEqual(
    MIN_CONTROL_CONTRAST
  );
});
