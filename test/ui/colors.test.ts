import { THEME_COLORS } from "@/ui/theme/colors";

const TEXT_ON_BACKGROUND = [
  ["foreground-muted", "background"],
  ["foreground-muted", "surface-muted"],
  ["foreground-muted", "accent-soft"],
  ["accent", "surface"],
  ["success", "success-soft"],
  ["warning", "warning-soft"],
  ["on-primary", "primary"],
  ["on-inverse", "inverse"],
  ["accent-on-inverse", "inverse"],
  ["on-accent-soft", "accent-soft"],
  ["on-accent-soft", "warning-soft"],
  ["on-accent-soft", "surface-muted"],
  ["on-warning-soft", "warning-soft"],
] as const;

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = Number.parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each(["light", "dark"] as const)("the %s theme", (scheme) => {
  test.each(TEXT_ON_BACKGROUND)("gives %s on %s a contrast of at least 4.5", (...tokens) => {
    const luminances = tokens.map(
      (token) => calculateLuminance(THEME_COLORS[scheme][token]) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
