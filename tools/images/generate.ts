import { icons as notoEmoji } from "@iconify-json/noto";
import { Resvg } from "@resvg/resvg-js";
import { writeFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets");
const BRAND_COLOR = "#DC2626";
const SUN_COLOR = "#FDE68A";

const GENRE_EMOJI_NAMES = [
  "sushi",
  "cut-of-meat",
  "steaming-bowl",
  "curry-rice",
  "dumpling",
  "spaghetti",
  "hamburger",
  "shortcake",
  "fried-shrimp",
];
const STATE_EMOJI_NAMES = [
  "bar-chart",
  "bell",
  "bento-box",
  "bookmark",
  "compass",
  "cooking",
  "fork-and-knife-with-plate",
  "key",
  "magnifying-glass-tilted-left",
  "japanese-castle",
  "world-map",
  "round-pushpin",
  "satellite-antenna",
];

function writePng(fileName: string, width: number, viewBox: string, body: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;
  const png = new Resvg(svg, { fitTo: { mode: "width", value: width } }).render().asPng();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), png);
}

/** The noon sun in a rice bowl, centred on the origin and about 64 units wide. */
function drawLogo(sunColor: string): string {
  const rays = [-64, -32, 0, 32, 64].map(
    (angle) => `<path d="M0 -22.5V-28.5" transform="rotate(${angle} 0 -1)"/>`,
  );
  return `
    <g stroke="${sunColor}" stroke-width="4" stroke-linecap="round">${rays.join("")}</g>
    <path fill="${sunColor}" d="M-16 -1a16 16 0 0 1 32 0z"/>
    <path fill="#FFFFFF" d="M-27 2h54a2 2 0 0 1 2 2.2C28 14 21 22 11 25v3a2 2 0 0 1 -2 2h-18a2 2 0 0 1 -2 -2v-3C-21 22 -28 14 -29 4.2a2 2 0 0 1 2 -2.2z"/>`;
}

function drawIcon(cornerRadius: number): string {
  const background = `<rect x="-48" y="-48" width="96" height="96" rx="${cornerRadius}" fill="${BRAND_COLOR}"/>`;
  return background + drawLogo(SUN_COLOR);
}

function writeIllustration(emojiName: string, width: number): void {
  const emoji = notoEmoji.icons[emojiName];
  if (!emoji) throw new Error(`Noto Emoji has no icon named "${emojiName}"`);
  writePng(`illustrations/${emojiName}.png`, width, "0 0 128 128", emoji.body);
}

writePng("icon.png", 1024, "-48 -48 96 96", drawIcon(0));
writePng("splash-icon.png", 512, "-48 -48 96 96", drawIcon(22));
// Android masks an adaptive icon to the central 61% of its canvas.
writePng("adaptive-icon.png", 1024, "-68 -68 136 136", drawLogo(SUN_COLOR));
writePng("notification-icon.png", 96, "-35 -35 70 70", drawLogo("#FFFFFF"));
GENRE_EMOJI_NAMES.forEach((emojiName) => writeIllustration(emojiName, 400));
STATE_EMOJI_NAMES.forEach((emojiName) => writeIllustration(emojiName, 264));
