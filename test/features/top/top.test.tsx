import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/time";

import { buildDenseShops } from "../../../dev/shops/sampleShops";
import { DEFAULT_POSITION } from "../../../dev/standIns/fakeLocation";
import { buildRecord, buildStandInShop } from "../../support/builders";
import { advanceTime, emitEvent, renderApp } from "../../support/renderApp";
import { getShopRowLabels, getShopRowNames } from "../../support/screenQueries";
import { AOBA_ID } from "../../support/testServices";
import { changePlace, pressButton, pressControl, pullToRefresh } from "../../support/userActions";

test("shows a skeleton while the first load runs", async () => {
  await renderApp({ latencyMs: 2000 });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("a row gives the genre, walk, lunch price and status", async () => {
  await renderApp();

  expect(getShopRowLabels()).toEqual([
    "Aoba, Ramen & tsukemen, 2 min walk, Lunch ¥900, Open · last order 14:30",
  ]);
});

test("a row labels the dinner price when no lunch price is known", async () => {
  await renderApp({ shops: [buildStandInShop({ lunchPrice: null })] });

  expect(getShopRowLabels()[0]).toContain("Dinner ¥3,000");
});

test("a row shows the user's own rating", async () => {
  await renderApp({ records: [4, 5].map((rating) => buildRecord({ shopId: AOBA_ID, rating })) });

  expect(getShopRowLabels()[0]).toContain("Your rating 4.5");
});

test("the status changes as time passes", async () => {
  await renderApp({ time: "2027-01-12T14:29:00+09:00" });

  await advanceTime(MINUTE_MS);

  expect(getShopRowLabels()[0]).toContain("Lunch is over");
});

test("the result count setting limits the list", async () => {
  await renderApp({ shops: buildDenseShops(80), settings: { maxResults: 20 } });

  expect(screen.getByText(/^Nearest 20 · up to/)).toBeOnTheScreen();
});

test("pull to refresh bypasses the cache", async () => {
  const { server } = await renderApp();
  server.options.shops = [buildStandInShop({ name: "Newly listed" })];

  await pullToRefresh();

  expect(getShopRowNames()).toEqual(["Newly listed"]);
});

test("Hot Pepper's credit links to its web service", async () => {
  const { links } = await renderApp();

  await pressControl("link", /^Powered by ホットペッパーグルメ Webサービス/);

  expect(links.openWebPage).toHaveBeenCalledWith("http://webservice.recruit.co.jp/");
});

test("says so when no source has a key", async () => {
  await renderApp({ modes: { A: "noKey", B: "noKey" } });

  expect(screen.getByText("Shop listings aren't set up")).toBeOnTheScreen();
});

describe("with no shop in range", () => {
  test("names the range", async () => {
    await renderApp({ shops: [], settings: { rangeM: 300 } });

    expect(screen.getByText("No lunch spots within 300 m")).toBeOnTheScreen();
  });

  test("Widen the range opens Settings", async () => {
    await renderApp({ shops: [] });

    await pressButton("Widen the range");

    expect(screen.getByRole("radio", { name: "1000 m", checked: true })).toBeOnTheScreen();
  });

  test("offers only Change place at 3000 m", async () => {
    await renderApp({ shops: [], settings: { rangeM: 3000 } });

    expect(screen.queryByRole("button", { name: "Widen the range" })).toBeNull();
    expect(screen.getByRole("button", { name: "Change place" })).toBeOnTheScreen();
  });
});

describe("offline", () => {
  test("with no cache, links to Want to try", async () => {
    await renderApp({ isOffline: true });

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText("Want to try")).toBeOnTheScreen();
  });

  test("names the origin of a cached list from elsewhere", async () => {
    const { connectivity } = await renderApp();
    await changePlace("Shibuya");
    await emitEvent(() => connectivity.setOffline(true));

    await changePlace("Ueno");

    expect(screen.getByText("Around 渋谷 Shibuya")).toBeOnTheScreen();
  });

  test("reconnecting loads the shops without a tap", async () => {
    const { connectivity } = await renderApp({ isOffline: true });

    await emitEvent(() => connectivity.setOffline(false));

    expect(getShopRowNames()).toEqual(["Aoba"]);
  });
});

describe("location", () => {
  test("names a last known position with its age", async () => {
    await renderApp({
      location: {
        positionResult: { kind: "lastKnown", position: DEFAULT_POSITION, ageMs: 25 * MINUTE_MS },
      },
    });

    expect(screen.getByText("Last known location")).toBeOnTheScreen();
    expect(screen.getByText("Using your location from 25 min ago.")).toBeOnTheScreen();
  });

  test("warns about an approximate permission", async () => {
    await renderApp({ location: { isApproximate: true } });

    expect(screen.getByText(/^Precise location is off/)).toBeOnTheScreen();
  });

  test("Retry recovers from having no position", async () => {
    const { location } = await renderApp({ location: { positionResult: { kind: "unavailable" } } });
    location.state.positionResult = { kind: "fix", position: DEFAULT_POSITION };

    await pressButton("Retry");

    expect(getShopRowNames()).toEqual(["Aoba"]);
  });

  test("with services off, Open settings opens the location settings", async () => {
    const { links } = await renderApp({ location: { positionResult: { kind: "servicesOff" } } });

    await pressButton("Open settings");

    expect(links.openLocationSettings).toHaveBeenCalledTimes(1);
  });
});
