import { createBundledPlaceSearch } from "@/services/places/bundledPlaceSearch";

const placeSearch = createBundledPlaceSearch();

async function suggestNames(text: string) {
  return (await placeSearch.suggest(text)).map((place) => place.name);
}

test.each([
  "東京",
  "東京駅",
  "とうきょう",
  "ﾄｳｷｮｳ",
  "tokyo",
  "Tōkyō",
  "Tokyo Station",
  " ＴＯＵＫＹＯＵ ",
])("puts 東京 first for %j", async (text) => {
  expect((await suggestNames(text))[0]).toBe("東京");
});

test.each(["霞ヶ関", "霞ケ関", "霞が関"])(
  "finds both Kasumigaseki stations for %s",
  async (text) => {
    expect(await suggestNames(text)).toEqual(["霞ケ関", "霞ヶ関"]);
  },
);

test.each(["namba", "nanba"])("finds the Namba stations for %s", async (text) => {
  expect(await suggestNames(text)).toEqual(["なんば", "難波", "JR難波", "大阪難波"]);
});

test("ranks an exact match before the names that contain it", async () => {
  expect(await suggestNames("梅田")).toEqual(["梅田", "大阪梅田", "東梅田", "西梅田"]);
});

test.each([
  ["大阪府", { lat: 34.7, lng: 135.5 }],
  ["東京都", { lat: 35.69, lng: 139.7 }],
])("puts the 日本橋 of %s first for a user there", async (expectedPrefecture, userPosition) => {
  const [firstPlace] = await placeSearch.suggest("日本橋", userPosition);

  expect(firstPlace?.prefecture).toBe(expectedPrefecture);
});

test.each([
  ["fukuoka", "福岡市"],
  ["ueki", "植木"],
  ["sibuya", "渋谷"],
  ["Ohtemachi", "大手町"],
  ["shin-osaka", "新大阪"],
  ["お茶の水", "御茶ノ水"],
  ["東京都渋谷区", "渋谷区"],
  ["Shibuya Ward", "渋谷区"],
  ["Takanawa Gateway", "高輪ゲートウェイ"],
  ["国際展示場正門", "東京ビッグサイト"],
])("for %s puts %s first", async (text, expectedName) => {
  expect((await suggestNames(text))[0]).toBe(expectedName);
});

test.each(["", " ", "*", "%", "xyzzy", "東".repeat(10_000)])(
  "finds nothing for text with no match (case %#)",
  async (text) => {
    expect(await suggestNames(text)).toEqual([]);
  },
);

test("describes a station with its romaji, prefecture and lines", async () => {
  const [place] = await placeSearch.suggest("放出");

  expect(place).toMatchObject({
    romaji: "Hanaten",
    prefectureRomaji: "Osaka",
    lines: ["学研都市線", "おおさか東線"],
  });
});
