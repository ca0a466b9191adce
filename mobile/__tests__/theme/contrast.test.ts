import { BRAND_PALETTE } from "@/lib/theme/brandPalette";
import { darkColors, lightColors, TONES } from "@/lib/theme/colors";

function calculateLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), "hex")]
    .map((byte) => byte / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...["text", "secondaryText", ...TONES].flatMap((name) => [
    [name, "background"],
    [name, "surface"],
  ]),
  ...TONES.flatMap((tone) => [tone, "text", "secondaryText"].map((name) => [name, `${tone}Tint`])),
  ...["onPanel", "onPanelSecondary", "onPanelDanger", "primary"].map((name) => [name, "panel"]),
  ["onPrimary", "primary"],
  ["onPaper", "paper"],
  ["surface", "danger"],
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s scheme", (_name, colors) => {
  test("has no text pair below a contrast of 4.5", () => {
    expect(
      TEXT_PAIRS.filter(([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5),
    ).toEqual([]);
  });

  test("outlines controls with a contrast of 3", () => {
    expect(calculateContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test("no brand color has text below a contrast of 4.5", () => {
  expect(BRAND_PALETTE.filter(({ color, textColor }) => calculateContrast(color, textColor) < 4.5)).toEqual([]);
});
