import { createHotPepperSource } from "@/services/shopSources/hotPepper/hotPepperSource";

const MINIMAL_RECORD = {
  id: "J001",
  name: "食堂 みどり",
  lat: 35.681,
  lng: 139.771,
  lunch: "あり",
};

function createSource(body: unknown) {
  const fetch = jest.fn(async (_url: string, _init?: RequestInit) => Response.json(body));
  const clock = { getCurrentTime: () => new Date("2027-01-12T02:40:00Z") };
  const source = createHotPepperSource({ apiKey: "secret", fetch, clock });
  return { fetch, searchNearby: () => source.search(35.68, 139.77, 500, 100) };
}

function searchRecords(...overrides: object[]) {
  const shop = overrides.map((fields) => ({ ...MINIMAL_RECORD, ...fields }));
  return createSource({ results: { results_available: shop.length, shop } }).searchNearby();
}

test("requests lunch shops around the origin, uncached", async () => {
  const { fetch, searchNearby } = createSource({ results: { results_available: 0, shop: [] } });

  await searchNearby();

  expect(fetch.mock.calls).toEqual([
    [
      "https://webservice.recruit.co.jp/hotpepper/gourmet/v1/?key=secret&format=json&datum=world&count=100&lat=35.68&lng=139.77&range=2&lunch=1&start=1",
      { headers: { "Cache-Control": "no-store" }, signal: expect.any(AbortSignal) },
    ],
  ]);
});

test("fails on an error inside HTTP 200, without repeating the provider's message", async () => {
  const { searchNearby } = createSource({
    results: { error: [{ code: 2000, message: "Bad key: secret" }] },
  });

  await expect(searchNearby()).rejects.toThrow(/^Source A returned error code 2000$/);
});

test("drops a shop that is not flagged for lunch", async () => {
  expect(await searchRecords({ lunch: "なし" })).toEqual([]);
});

test("drops only the record that has no coordinates", async () => {
  expect(await searchRecords({ id: "J001", lat: "" }, { id: "J002" })).toMatchObject([
    { id: "A:J002" },
  ]);
});

test("fails if every record is invalid", async () => {
  await expect(searchRecords({ lat: "" })).rejects.toThrow(
    "Source A returned 1 records, none of them valid",
  );
});

test.each([
  ["identity", {}, { id: "A:J001", source: "A", fetchedAt: "2027-01-12T02:40:00.000Z" }],
  [
    "absent optional fields",
    {},
    { address: "", avgBudget: null, weeklyHours: null, lunchAfter14: null, photoUrl: null },
  ],
  ["coordinates sent as strings", { lat: "35.5", lng: "139.5" }, { lat: 35.5, lng: 139.5 }],
  [
    "a dinner band",
    { budget: { name: "3001～4000円", average: "" } },
    { avgBudget: null, dinnerBudget: 3500 },
  ],
  [
    "a stated amount beside the band",
    { budget: { name: "3001～4000円", average: "3200円" } },
    { avgBudget: null, dinnerBudget: 3200 },
  ],
  ["a lunch price", { budget: { average: "ランチ950円" } }, { avgBudget: 950 }],
  ["hours", { open: "月～金: 11:00～14:30" }, { lunchHours: "11:00–14:30", lunchAfter14: true }],
  [
    "ktai_coupon 0",
    { ktai_coupon: 0, coupon_urls: { sp: "https://c.example/" } },
    { couponUrl: "https://c.example/" },
  ],
  [
    "ktai_coupon 1",
    { ktai_coupon: 1, coupon_urls: { sp: "https://c.example/" } },
    { couponUrl: null },
  ],
  [
    "一部禁煙 with a comment",
    { non_smoking: "一部禁煙 ：テラスは喫煙可" },
    { hasNonSmoking: true },
  ],
  ["禁煙席なし", { non_smoking: "禁煙席なし" }, { hasNonSmoking: false }],
  ["未確認", { wifi: "未確認" }, { hasWifi: null }],
  ["利用不可", { card: "利用不可" }, { acceptsCard: false }],
  [
    "a photo",
    { photo: { pc: { l: "https://p.example/l.jpg" } } },
    { photoUrl: "https://p.example/l.jpg" },
  ],
])("maps %s", async (_subject, recordFields, expectedFields) => {
  expect(await searchRecords(recordFields)).toMatchObject([expectedFields]);
});

test.each([
  [{ genre: { code: "G013" } }, "ramen"],
  [{ genre: { code: "G002" } }, "western"],
  [{ genre: { code: "G999" } }, "japanese"],
  [{ genre: { code: "G001" }, sub_genre: { code: "G007" } }, "chinese"],
  [{ genre: { code: "G006" }, sub_genre: { code: "G014" } }, "italianFrench"],
  [{ genre: { code: "G009", catch: "本格インド料理" } }, "curry"],
  [{ name: "ｶﾚｰの店", genre: { code: "G005" } }, "curry"],
  [{ name: "BURGER HUT", genre: { code: "G015" } }, "fastFood"],
  [{ name: "ベーカリー麦", genre: { code: "G014" } }, "cafe"],
  [{ name: "カレーうどん 千", genre: { code: "G004" } }, "japanese"],
])("maps %j to the genre %s", async (recordFields, expectedGenre) => {
  expect(await searchRecords(recordFields)).toMatchObject([{ genre: expectedGenre }]);
});
