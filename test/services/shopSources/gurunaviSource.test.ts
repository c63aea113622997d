import { createGurunaviSource } from "@/services/shopSources/gurunavi/gurunaviSource";

const MINIMAL_RECORD = {
  id: "g001",
  name: "麺屋 あおい",
  latitude: "35.681",
  longitude: "139.771",
};

function createSource(response: Response, baseUrl?: string) {
  const fetch = jest.fn(async (_url: string) => response);
  const source = createGurunaviSource({
    apiKey: "secret",
    baseUrl,
    fetch,
    clock: { getCurrentTime: () => new Date() },
  });
  return { fetch, searchNearby: () => source.search(35.68, 139.77, 3000, 100) };
}

function buildPage(...overrides: object[]) {
  const rest = overrides.map((fields) => ({ ...MINIMAL_RECORD, ...fields }));
  return Response.json({ total_hit_count: rest.length, rest });
}

test("requests lunch shops around the origin in WGS84", async () => {
  const { fetch, searchNearby } = createSource(buildPage());

  await searchNearby();

  expect(fetch.mock.calls[0]?.[0]).toBe(
    "https://api.gnavi.co.jp/RestSearchAPI/v3/?keyid=secret&input_coordinates_mode=2&coordinates_mode=2&hit_per_page=100&latitude=35.68&longitude=139.77&range=5&lunch=1&offset_page=1",
  );
});

test("uses a configured base URL", async () => {
  const { fetch, searchNearby } = createSource(buildPage(), "https://gurunavi.example/v4/");

  await searchNearby();

  expect(fetch.mock.calls[0]?.[0]).toMatch(/^https:\/\/gurunavi\.example\/v4\/\?/);
});

test("reads HTTP 404 with an error body as no results", async () => {
  const response = Response.json({ error: [{ code: 404, message: "該当なし" }] }, { status: 404 });

  expect(await createSource(response).searchNearby()).toEqual([]);
});

test("fails on an HTML 404, which means a wrong URL", async () => {
  const response = new Response("<html>Not found</html>", { status: 404 });

  await expect(createSource(response).searchNearby()).rejects.toThrow(
    "Source B returned HTTP 404 without valid JSON",
  );
});

test.each([
  ["identity", {}, { id: "B:g001", source: "B", lat: 35.681, lng: 139.771 }],
  ["both prices", { lunch: 850, budget: 3000 }, { avgBudget: 850, dinnerBudget: 3000 }],
  [
    "empty values",
    { lunch: "", credit_card: "", coupon_url: { pc: "", mobile: "" } },
    { avgBudget: null, acceptsCard: null, couponUrl: null },
  ],
  [
    "payment lists",
    { credit_card: "VISA", e_money: "Suica" },
    { acceptsCard: true, acceptsEmoney: true },
  ],
  [
    "an address with a postal code",
    { address: "〒100-0001 東京都千代田区1-1" },
    { address: "東京都千代田区1-1" },
  ],
  [
    "a bare walking time",
    { access: { line: "JR", station: "神田駅", walk: "4" } },
    { access: "JR 神田駅 徒歩4分" },
  ],
  [
    "a labelled travel time",
    { access: { station: "神田駅", walk: "車10" } },
    { access: "神田駅 車10分" },
  ],
  [
    "hours",
    { opentime: "月～金 ランチ：11:00～14:00" },
    { lunchHours: "11:00–14:00", lunchAfter14: false },
  ],
  [
    "a photo",
    { image_url: { shop_image1: "https://p.example/1.jpg" } },
    { photoUrl: "https://p.example/1.jpg" },
  ],
])("maps %s", async (_subject, recordFields, expectedFields) => {
  expect(await createSource(buildPage(recordFields)).searchNearby()).toMatchObject([
    expectedFields,
  ]);
});

test.each([
  ["ramen", ["RSFST08000", ""], ["RSFST08008", ""], "ramen"],
  ["soba in the noodle group", ["RSFST08000"], ["RSFST08001"], "japanese"],
  [
    "a set-meal diner that also serves ramen",
    ["RSFST01000", "RSFST08000"],
    ["RSFST01001", "RSFST08008"],
    "ramen",
  ],
  ["hamburgers in the café group", ["RSFST18000"], ["RSFST06011"], "fastFood"],
  ["Indian food", ["RSFST15000"], ["RSFST15005"], "curry"],
  ["Spanish food", ["RSFST12000"], ["RSFST12001"], "western"],
])("maps the category of %s", async (_subject, category_code_l, category_code_s, expectedGenre) => {
  const response = buildPage({ code: { category_code_l, category_code_s } });

  expect(await createSource(response).searchNearby()).toMatchObject([{ genre: expectedGenre }]);
});
