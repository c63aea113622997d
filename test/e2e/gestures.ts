import type { Locator, Page } from "@playwright/test";

const SWIPE_STEP_COUNT = 12;

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).tap();
}

/** Drags left with real touch events. A mouse drag would also press the row. */
export async function swipeLeft(row: Locator, distance = 220) {
  const page = row.page();
  await row.tap({ trial: true });
  const box = (await row.boundingBox())!;
  const startPoint = { x: box.x + box.width - 20, y: box.y + box.height / 2 };
  const devtools = await page.context().newCDPSession(page);

  await devtools.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [startPoint],
  });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const point = { ...startPoint, x: startPoint.x - (distance * step) / SWIPE_STEP_COUNT };
    await devtools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
  }
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
