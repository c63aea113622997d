import { expect, test } from "@playwright/test";

import { tapButton } from "./gestures";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await tapButton(page, "Continue");
  await tapButton(page, /^中華そば 青葉亭,/);
});

test("a saved shop survives a reload", async ({ page }) => {
  await page.getByRole("switch", { name: "Want to try", exact: true }).tap();
  await expect(page.getByText("Added to Want to try")).toBeVisible();

  await page.goto("/want-to-try");

  await expect(page.getByText("1 shop · swipe left to remove")).toBeVisible();
});

test("a lunch recorded offline survives a reload", async ({ page, context }) => {
  const row = page.getByRole("button", { name: "味玉らーめん, 中華そば 青葉亭, 5 stars, Today" });
  await context.setOffline(true);
  await tapButton(page, "Record lunch");
  await page.getByLabel("Menu", { exact: true }).fill("味玉らーめん");
  await page.getByRole("radio", { name: "5 stars" }).tap();
  await tapButton(page, "Save");
  await expect(row).toBeVisible();

  await context.setOffline(false);
  await page.reload();

  await expect(row).toBeVisible();
});
