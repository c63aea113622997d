const LIGHT_COLORS = {
  background: "#FFFFFF",
  surface: "#FFFFFF",
  "surface-muted": "#F3F4F6",
  border: "#E5E7EB",
  "border-strong": "#D1D5DB",
  foreground: "#111827",
  "foreground-muted": "#646B78",
  primary: "#DC2626",
  "on-primary": "#FFFFFF",
  accent: "#DC2626",
  "accent-soft": "#FEF2F2",
  "on-accent-soft": "#B91C1C",
  success: "#15803D",
  "success-soft": "#DCFCE7",
  warning: "#B45309",
  "warning-soft": "#FEF3C7",
  "on-warning-soft": "#78350F",
  inverse: "#1F2937",
  "on-inverse": "#FFFFFF",
  "accent-on-inverse": "#FCA5A5",
  star: "#F59E0B",
};

export type ColorToken = keyof typeof LIGHT_COLORS;

export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  background: "#0C0A09",
  surface: "#1C1917",
  "surface-muted": "#292524",
  border: "#292524",
  "border-strong": "#44403C",
  foreground: "#FAFAF9",
  "foreground-muted": "#A8A29E",
  primary: "#DC2626",
  "on-primary": "#FFFFFF",
  accent: "#F87171",
  "accent-soft": "#2D1414",
  "on-accent-soft": "#FCA5A5",
  success: "#4ADE80",
  "success-soft": "#0F2E1B",
  warning: "#FBBF24",
  "warning-soft": "#422006",
  "on-warning-soft": "#FDE68A",
  inverse: "#E7E5E4",
  "on-inverse": "#1C1917",
  "accent-on-inverse": "#B91C1C",
  star: "#F59E0B",
};

/** tailwind.config.js turns each token into a colour class, such as `bg-surface-muted`. */
export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
