import { expect, test } from "@playwright/test";

import { swipeLeft, tapButton } from "./gestures";

test("a swipe deletes a lunch", async ({ page }) => {
  await page.goto("/history?scenario=diary");

  await swipeLeft(page.getByRole("button", { name: /^鯖の塩焼き定食,/ }).first());
  await expect(page.getByText("Lunch deleted")).toBeVisible();
  await tapButton(page, "Genre graph");

  await expect(page.getByText(/of 73 lunches/)).toBeVisible();
});

test("a swiped row slides back if the deletion fails", async ({ page }) => {
  await page.goto("/history?scenario=read-only-database");
  const row = page.getByRole("button", { name: /^鯖の塩焼き定食,/ });

  await swipeLeft(row);

  await expect(page.getByText(/^Couldn't save the change/)).toBeVisible();
  await expect(row).toBeInViewport({ ratio: 0.99 });
});

test("Undo restores a swiped shop", async ({ page }) => {
  await page.goto("/want-to-try?scenario=diary");
  const row = page.getByRole("button", { name: /^BURGER STAND 88,/ });
  await swipeLeft(row);
  await expect(page.getByText(/^4 shops/)).toBeVisible();

  await tapButton(page, "Undo");

  await expect(row).toBeInViewport({ ratio: 0.99 });
});

test("History scrolls to a lunch that was added with an old date", async ({ page }) => {
  await page.goto("/history?scenario=diary");
  await tapButton(page, "Add lunch");
  await page.getByLabel("Shop", { exact: true }).fill("Canteen");
  await page.getByLabel("Menu", { exact: true }).fill("Old lunch");
  await page.getByRole("radio", { name: "3 stars" }).tap();
  await tapButton(page, /^Date:/);
  await page.locator("input[type=date]").fill("2020-05-01");
  await tapButton(page, "Done");

  await tapButton(page, "Save");

  await expect(page.getByRole("button", { name: /^Old lunch,/ })).toBeInViewport();
});
