import { screen } from "@testing-library/react-native";

import { buildRecord, buildStandInShop } from "../../support/builders";
import { STATIONS } from "../../support/fakePlaces";
import { advanceTime, emitEvent, renderApp, returnToForeground } from "../../support/renderApp";
import { getPickNames, getRecordMenus, getShopRowNames } from "../../support/screenQueries";
import { runSql } from "../../support/testDatabase";
import { changePlace, pressButton, pressTab, pullToRefresh } from "../../support/userActions";

const SHOP_PER_SOURCE = [
  buildStandInShop({ name: "From A" }),
  buildStandInShop({ name: "From B", sourceIds: ["B"], distanceM: 50 }),
];
const RECORD_WITHOUT_COORDINATES = {
  id: "1",
  name: "Nowhere",
  lunch: "あり",
  lat: "",
  lng: "",
  latitude: "",
  longitude: "",
};

const FAULTS: Record<string, () => Promise<Response>> = {
  "times out": () => new Promise(() => undefined),
  "returns HTML": async () => new Response("<html>Maintenance</html>"),
  "returns truncated JSON": async () => new Response('{"results":{"shop":[{"id":'),
  "returns a 429": async () => new Response("{}", { status: 429 }),
  "returns only a shop with no coordinates": async () => {
    const records = [RECORD_WITHOUT_COORDINATES];
    return new Response(
      JSON.stringify({
        results: { results_available: 1, shop: records },
        total_hit_count: 1,
        rest: records,
      }),
    );
  },
};

describe.each([
  ["Hot Pepper Gourmet", "recruit", "From B"],
  ["Rakuten Gurunavi", "gnavi", "From A"],
])("when %s", (sourceName, hostname, expectedShopName) => {
  test.each(Object.entries(FAULTS))(
    "%s, Top shows the other source with a notice",
    async (_fault, respond) => {
      const { server } = await renderApp({ shops: SHOP_PER_SOURCE });
      const fetchNormally = server.fetch;
      server.fetch = (url, init) => (url.includes(hostname) ? respond() : fetchNormally(url, init));

      await changePlace("Shibuya");
      await advanceTime(8000);

      expect(getShopRowNames()).toEqual([expectedShopName]);
      expect(
        screen.getByText(`${sourceName} didn't answer. Some shops may be missing.`),
      ).toBeOnTheScreen();
    },
  );
});

describe("with one slow source", () => {
  test("picks appear as soon as the other answers", async () => {
    await renderApp({ shops: SHOP_PER_SOURCE, latencyMs: 300, modes: { B: "stalled" } });

    await advanceTime(300);

    expect(getPickNames()).toEqual(["From A"]);
  });

  test("its shops are merged in when they arrive", async () => {
    await renderApp({ shops: SHOP_PER_SOURCE, modes: { B: "slow" } });

    await advanceTime(5000);

    expect(getShopRowNames()).toEqual(["From B", "From A"]);
  });

  test("an empty answer from the other is not shown as the empty state", async () => {
    await renderApp({ modes: { A: "empty", B: "slow" } });

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });
});

test("every source failing shows the error state", async () => {
  await renderApp({ modes: { A: "refusing", B: "refusing" } });

  expect(screen.getByText("Couldn't load shops")).toBeOnTheScreen();
});

test("Retry recovers from the error state", async () => {
  const { server } = await renderApp({ modes: { A: "refusing", B: "refusing" } });
  server.options.modes = {};

  await pressButton("Retry");

  expect(getShopRowNames()).toEqual(["Aoba"]);
});

test("one failed and one empty source show the empty state with a retry", async () => {
  await renderApp({ modes: { A: "empty", B: "refusing" } });

  expect(screen.getByText("No lunch spots within 1000 m")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("a failed refresh keeps the cached shops and gives their time", async () => {
  const { server } = await renderApp();
  server.options.modes = { A: "refusing", B: "refusing" };

  await pullToRefresh();

  expect(getShopRowNames()).toEqual(["Aoba"]);
  expect(screen.getByText("Couldn't load shops – showing results from 11:40")).toBeOnTheScreen();
});

test("after five origin changes during slow loads, only the last origin's shops are shown", async () => {
  const { server } = await renderApp();
  const fetchNormally = server.fetch;
  // Without the abort signal, every earlier response still arrives, and later than the last one.
  server.fetch = (url) => fetchNormally(url);

  for (const [index, { romaji }] of STATIONS.entries()) {
    Object.assign(server.options, {
      shops: [buildStandInShop({ name: `Near ${romaji}` })],
      latencyMs: 6000 - 1000 * index,
    });
    await changePlace(romaji);
  }
  await advanceTime(8000);

  expect(getShopRowNames()).toEqual(["Near Shinagawa"]);
});

test("losing the network mid-request shows the cached list as offline", async () => {
  const { server, connectivity } = await renderApp();
  server.options.modes = { A: "stalled", B: "stalled" };
  await pullToRefresh();

  await emitEvent(() => connectivity.setOffline(true));
  await advanceTime(8000);

  expect(screen.getByText("Offline – showing results from 11:40")).toBeOnTheScreen();
  expect(getShopRowNames()).toEqual(["Aoba"]);
});

test("a response that arrives after Delete all data is not stored", async () => {
  const { server, database } = await renderApp();
  const fetchNormally = server.fetch;
  server.fetch = (url) => fetchNormally(url);
  server.options.latencyMs = 5000;
  await pullToRefresh();

  await pressTab("Settings");
  await pressButton("Delete all data");
  await pressButton("Delete everything");
  await advanceTime(8000);

  expect(
    await runSql(
      database,
      "SELECT cache_key FROM shop_cache UNION SELECT alias_id FROM shop_aliases",
    ),
  ).toEqual([]);
});

test("when the clock goes back a week, Top still shows shops and History keeps its records", async () => {
  await renderApp({ records: [buildRecord({ menu: "Udon", date: "2027-01-12" })] });

  await returnToForeground("2027-01-05T11:40:00+09:00");

  expect(getShopRowNames()).toEqual(["Aoba"]);
  await pressTab("History");
  expect(getRecordMenus()).toEqual(["Udon"]);
});
