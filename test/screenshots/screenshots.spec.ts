import { expect, test } from "@playwright/test";

import { en } from "@/i18n/en";
import { ja } from "@/i18n/ja";

import { type Shot, SHOTS } from "./shots";
import { SCENARIO_NAMES } from "../../dev/scenarios/scenarios";

const ANIMATION_SETTLE_MS = 700;
const STRINGS = { en, ja };
const DEVICES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const variants = DEVICES.flatMap((device) =>
  (["light", "dark"] as const).flatMap((colorScheme) =>
    (["en", "ja"] as const).map((locale) => ({ device, colorScheme, locale })),
  ),
);
const shots: [string, Shot][] = [
  ...SCENARIO_NAMES.map((scenario): [string, Shot] => [`scenario-${scenario}`, { scenario }]),
  ...Object.entries(SHOTS),
];

for (const { device, colorScheme, locale } of variants) {
  const variantName = `${device.width}-${colorScheme}-${locale}`;

  test.describe(variantName, () => {
    test.use({ colorScheme, locale, deviceScaleFactor: 2 });

    for (const [shotName, { scenario, path = "/", steps = [], height = device.height }] of shots) {
      test(shotName, async ({ page }) => {
        await page.setViewportSize({ width: device.width, height });

        await page.goto(`${path}?scenario=${scenario}`);
        await expect(page.locator("#root")).not.toHaveText("");
        for (const step of steps) await step(page, STRINGS[locale]);
        if (scenario !== "loading") await expect(page.getByRole("progressbar")).toHaveCount(0);
        await page.waitForTimeout(ANIMATION_SETTLE_MS);

        await page.screenshot({ path: `screenshots/${variantName}/${shotName}.png` });
      });
    }
  });
}
