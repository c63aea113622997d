import { expect, type Page, test } from "@playwright/test";
import { readFileSync } from "node:fs";

import { tapButton } from "./gestures";

async function tapAndDownload(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent("download");
  await tapButton(page, buttonName);
  return (await download).path();
}

test("sharing captures the card as a PNG as wide as the screen", async ({ page }) => {
  await page.goto("/record/sample-0/share?scenario=diary");

  const image = readFileSync(await tapAndDownload(page, "Share"));

  expect({ format: image.toString("ascii", 1, 4), width: image.readUInt32BE(16) }).toEqual({
    format: "PNG",
    width: 390,
  });
});

test("an exported ten-year diary imports into an empty app", async ({ page }) => {
  await page.goto("/settings?scenario=ten-year-diary");
  const backupPath = await tapAndDownload(page, /^Export a backup/);
  await page.goto("/settings?scenario=ready");

  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, /^Import a backup/);
  await (await fileChooser).setFiles(backupPath);

  await expect(page.getByText(/2500 added.*5 saved, 2 hidden/s)).toBeVisible();
});
