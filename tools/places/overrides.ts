/** Changes since the 2017 station data that travellers meet, and readings the dictionaries miss. */

type Rename = { oldName: string; linePattern: RegExp; name: string; reading: string };

export const RENAMED_STATIONS: Rename[] = [
  { oldName: "梅田", linePattern: /阪急|阪神/, name: "大阪梅田", reading: "おおさか うめだ" },
  { oldName: "河原町", linePattern: /阪急/, name: "京都河原町", reading: "きょうと かわらまち" },
  { oldName: "石橋", linePattern: /阪急/, name: "石橋阪大前", reading: "いしばし はんだいまえ" },
  { oldName: "市役所", linePattern: /名城/, name: "名古屋城", reading: "なごやじょう" },
  {
    oldName: "国際展示場正門",
    linePattern: /ゆりかもめ/,
    name: "東京ビッグサイト",
    reading: "とうきょう びっぐさいと",
  },
  {
    oldName: "船の科学館",
    linePattern: /ゆりかもめ/,
    name: "東京国際クルーズターミナル",
    reading: "とうきょう こくさい くるーずたーみなる",
  },
  {
    oldName: "南町田",
    linePattern: /田園都市/,
    name: "南町田グランベリーパーク",
    reading: "みなみまちだ ぐらんべりーぱーく",
  },
  {
    oldName: "仲木戸",
    linePattern: /京急/,
    name: "京急東神奈川",
    reading: "けいきゅう ひがしかながわ",
  },
  { oldName: "新逗子", linePattern: /京急/, name: "逗子・葉山", reading: "ずし はやま" },
  {
    oldName: "羽田空港国内線ターミナル",
    linePattern: /京急/,
    name: "羽田空港第1・第2ターミナル",
    reading: "はねだくうこう だいいち だいに たーみなる",
  },
  {
    oldName: "羽田空港国際線ターミナル",
    linePattern: /京急/,
    name: "羽田空港第3ターミナル",
    reading: "はねだくうこう だいさん たーみなる",
  },
  {
    oldName: "羽田空港国際線ビル",
    linePattern: /モノレール/,
    name: "羽田空港第3ターミナル",
    reading: "はねだくうこう だいさん たーみなる",
  },
  {
    oldName: "羽田空港第1ビル",
    linePattern: /モノレール/,
    name: "羽田空港第1ターミナル",
    reading: "はねだくうこう だいいち たーみなる",
  },
  {
    oldName: "羽田空港第2ビル",
    linePattern: /モノレール/,
    name: "羽田空港第2ターミナル",
    reading: "はねだくうこう だいに たーみなる",
  },
];

export const ADDED_STATIONS = [
  {
    name: "高輪ゲートウェイ",
    reading: "たかなわ げーとうぇい",
    lat: 35.635,
    lng: 139.741,
    lines: ["JR山手線", "JR京浜東北線"],
  },
  {
    name: "虎ノ門ヒルズ",
    reading: "とらのもん ひるず",
    lat: 35.667,
    lng: 139.748,
    lines: ["東京メトロ日比谷線"],
  },
  {
    name: "幕張豊砂",
    reading: "まくはり とよすな",
    lat: 35.658,
    lng: 140.027,
    lines: ["JR京葉線"],
  },
  { name: "新綱島", reading: "しん つなしま", lat: 35.537, lng: 139.636, lines: ["東急新横浜線"] },
  {
    name: "箕面萱野",
    reading: "みのお かやの",
    lat: 34.832,
    lng: 135.489,
    lines: ["北大阪急行電鉄"],
  },
  { name: "夢洲", reading: "ゆめしま", lat: 34.652, lng: 135.39, lines: ["大阪メトロ中央線"] },
  { name: "岐阜羽島", reading: "ぎふ はしま", lat: 35.316, lng: 136.686, lines: ["東海道新幹線"] },
  { name: "新富士", reading: "しん ふじ", lat: 35.142, lng: 138.663, lines: ["東海道新幹線"] },
];

/** Keyed by `<prefecture code>:<name>`, for names whose reading depends on the place. */
export const LOCAL_READINGS: Record<string, string> = {
  "13:日本橋": "にほんばし",
  "27:日本橋": "にっぽんばし",
  "10:神戸": "ごうど",
  "23:神戸": "かんべ",
  "13:新線新宿": "しんせん しんじゅく",
  "21:美濃太田": "みの おおた",
  "34:元宇品口": "もと うじなぐち",
  "40:歓遊舎ひこさん": "かんゆうしゃ ひこさん",
};

/** The official English names of stations whose reading holds a loanword or "airport". */
export const ENGLISH_NAMES: Record<string, string> = {
  高輪ゲートウェイ: "Takanawa Gateway",
  虎ノ門ヒルズ: "Toranomon Hills",
  東京ビッグサイト: "Tokyo Big Sight",
  東京テレポート: "Tokyo Teleport",
  とうきょうスカイツリー: "Tokyo Skytree",
  東京国際クルーズターミナル: "Tokyo International Cruise Terminal",
  南町田グランベリーパーク: "Minami-machida Grandberry Park",
  ユニバーサルシティ: "Universal City",
  "羽田空港第1・第2ターミナル": "Haneda Airport Terminal 1·2",
  羽田空港第1ターミナル: "Haneda Airport Terminal 1",
  羽田空港第2ターミナル: "Haneda Airport Terminal 2",
  羽田空港第3ターミナル: "Haneda Airport Terminal 3",
  成田空港: "Narita Airport Terminal 1",
  空港第2ビル: "Narita Airport Terminal 2·3",
  関西空港: "Kansai Airport",
  大阪空港: "Osaka Airport",
  中部国際空港: "Central Japan International Airport",
  新千歳空港: "New Chitose Airport",
  福岡空港: "Fukuoka Airport",
  那覇空港: "Naha Airport",
};

/** Prefixes that romaji sets off with a hyphen. */
export const PREFIX_READINGS = {
  京急: "けいきゅう",
  京成: "けいせい",
  京王: "けいおう",
  西武: "せいぶ",
  東武: "とうぶ",
  名鉄: "めいてつ",
  近鉄: "きんてつ",
  西鉄: "にしてつ",
  武蔵: "むさし",
  新宿: "しんじゅく",
  大阪: "おおさか",
  神戸: "こうべ",
  東: "ひがし",
  西: "にし",
  南: "みなみ",
  北: "きた",
  新: "しん",
};

export const RENAMED_LINE_PREFIXES = { 大阪市営地下鉄: "大阪メトロ" };
