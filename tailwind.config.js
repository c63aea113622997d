const path = require("node:path");

const { THEME_COLORS } = require("./src/ui/theme/colors");

const colorTokens = Object.keys(THEME_COLORS.light);

function toCssVariables(colors) {
  return Object.fromEntries(colorTokens.map((token) => [`--color-${token}`, colors[token]]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, "{app,src}/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  // AppText builds its colour class from a token name.
  safelist: colorTokens.map((token) => `text-${token}`),
  theme: {
    extend: {
      colors: Object.fromEntries(colorTokens.map((token) => [token, `var(--color-${token})`])),
      screens: { narrow: { max: "359px" } },
      fontFamily: { sans: ["Figtree"] },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": toCssVariables(THEME_COLORS.light),
        "@media (prefers-color-scheme: dark)": { ":root": toCssVariables(THEME_COLORS.dark) },
      }),
  ],
};
