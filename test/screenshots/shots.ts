import type { Page } from "@playwright/test";

import type { Strings } from "@/i18n/en";

import type { ScenarioName } from "../../dev/scenarios/scenarios";

type Step = (page: Page, strings: Strings) => Promise<unknown>;
type Label = (strings: Strings) => string | RegExp;

export type Shot = {
  scenario: ScenarioName;
  path?: string;
  steps?: Step[];
  /** A taller viewport, to show a scrolling screen whole. */
  height?: number;
};

const LONG_MENU =
  "𠮷田さん家の平飼い卵と三種の地魚を使った季節限定の特上海鮮ちらし寿司御膳（茶碗蒸し・赤だし・甘味付き）🍣";

function tapControl(getLabel: Label, role: Parameters<Page["getByRole"]>[0] = "button"): Step {
  return (page, strings) =>
    page
      .getByRole(role, { name: getLabel(strings), exact: true })
      .first()
      .tap();
}

function fillField(getLabel: Label, text: string): Step {
  return (page, strings) => page.getByLabel(getLabel(strings), { exact: true }).fill(text);
}

function importFile(content: string): Step {
  return async (page, strings) => {
    const fileChooser = page.waitForEvent("filechooser");
    await page.getByText(strings.backup.import).tap();
    await (
      await fileChooser
    ).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(content) });
  };
}

const openRamenShop = tapControl(() => /中華そば 青葉亭/);
const openLongNamedShop = tapControl(() => /産地直送/);
const openForm = tapControl(({ record }) => record.newTitle);
const openRoute = tapControl(({ route }) => route.title);
const saveForm = tapControl(({ record }) => record.save);
const runSearch = tapControl(({ search }) => search.submit);
const typePlace = (text: string) => fillField(({ places }) => places.placeholder, text);
const typeMenu = (text: string) => fillField(({ record }) => record.menu, text);
const selectRating = (rating: number) => tapControl(() => new RegExp(`${rating}`), "radio");
const selectFilters = [
  tapControl(({ genres }) => genres.ramen.full, "checkbox"),
  tapControl(({ genres }) => genres.curry.full, "checkbox"),
  tapControl(({ conditions }) => conditions.acceptsCard.full, "switch"),
];
const EMPTY_BACKUP = {
  format: "hirudoki-backup",
  version: 1,
  records: [],
  savedShops: [],
  hiddenShops: [],
  shops: [],
};

/** The screens and states beyond each scenario's first screen. */
export const SHOTS: Record<string, Shot> = {
  "top-other-picks": { scenario: "diary", steps: [tapControl(({ top }) => top.showOthers)] },
  "top-at-place": {
    scenario: "ready",
    path: "/change-place",
    steps: [typePlace("karuizawa"), tapControl(() => /^軽井沢,/)],
  },
  detail: { scenario: "diary", steps: [openRamenShop] },
  "detail-whole": { scenario: "diary", steps: [openRamenShop], height: 2000 },
  "detail-scrolled": {
    scenario: "diary",
    steps: [
      openRamenShop,
      (page, { detail }) =>
        page.getByText(detail.address, { exact: true }).scrollIntoViewIfNeeded(),
    ],
  },
  "detail-photo": {
    scenario: "photos",
    steps: [openRamenShop, tapControl(({ saved }) => saved.title, "switch")],
  },
  "detail-offline-whole": {
    scenario: "offline",
    path: "/want-to-try",
    steps: [openLongNamedShop],
    height: 2000,
  },
  "detail-sparse-whole": { scenario: "diary", path: "/shop/B:g000014", height: 2000 },
  "detail-unlisted": {
    scenario: "unlisted-shops",
    path: "/want-to-try",
    steps: [openLongNamedShop],
  },
  "detail-missing": { scenario: "ready", path: "/shop/A:unknown" },
  route: { scenario: "ready", steps: [openRamenShop, openRoute] },
  "route-offline": { scenario: "offline", steps: [openRamenShop, openRoute] },
  "route-no-maps-key": { scenario: "no-maps-key", steps: [openRamenShop, openRoute] },
  "route-failed": { scenario: "lookups-failed", steps: [openRamenShop, openRoute] },
  map: { scenario: "ready", path: "/map", steps: [openRamenShop] },
  "map-loading": { scenario: "loading", path: "/map" },
  "map-empty": { scenario: "empty", path: "/map" },
  "map-offline": { scenario: "offline", path: "/map" },
  "map-no-key": { scenario: "no-maps-key", path: "/map" },
  places: { scenario: "ready", path: "/change-place" },
  "places-results": { scenario: "ready", path: "/change-place", steps: [typePlace("shinjuku")] },
  "places-recent": {
    scenario: "ready",
    path: "/change-place",
    steps: [
      typePlace("梅田"),
      tapControl(() => /^梅田,/),
      tapControl(({ origin }) => new RegExp(origin.change)),
    ],
  },
  "places-no-match": { scenario: "ready", path: "/change-place", steps: [typePlace("xyzzy")] },
  "places-failed": {
    scenario: "lookups-failed",
    path: "/change-place",
    steps: [typePlace("東京")],
  },
  search: { scenario: "ready", path: "/search", steps: selectFilters },
  "search-one-source": { scenario: "hot-pepper-only", path: "/search" },
  "search-offline": { scenario: "offline", path: "/search" },
  results: { scenario: "diary", path: "/search", steps: [...selectFilters, runSearch] },
  "results-loading": { scenario: "loading", path: "/search/results" },
  "results-empty": { scenario: "empty", path: "/search", steps: [...selectFilters, runSearch] },
  "results-partial": { scenario: "one-source-failed", path: "/search/results" },
  "results-truncated": { scenario: "dense-area", path: "/search/results" },
  "results-failed": { scenario: "all-sources-failed", path: "/search/results" },
  "results-offline": { scenario: "offline", path: "/search/results" },
  saved: { scenario: "diary", path: "/want-to-try" },
  "saved-empty": { scenario: "ready", path: "/want-to-try" },
  form: {
    scenario: "diary",
    steps: [openRamenShop, openForm, selectRating(4), tapControl(() => /^Shoyu ramen ·/)],
  },
  "form-typed-shop": { scenario: "ready", path: "/record/new" },
  "form-errors": {
    scenario: "ready",
    path: "/record/new",
    steps: [fillField(({ record }) => record.price, "900.5"), saveForm],
  },
  "form-date": {
    scenario: "ready",
    path: "/record/new",
    steps: [tapControl(({ record }) => new RegExp(`^${record.date}:`))],
  },
  "form-discard": {
    scenario: "ready",
    steps: [
      openRamenShop,
      openForm,
      typeMenu("Tsukemen"),
      tapControl(({ common }) => common.close),
    ],
  },
  "form-edit": { scenario: "diary", path: "/record/sample-2" },
  "form-write-failed": {
    scenario: "read-only-database",
    path: "/record/sample-2",
    steps: [saveForm],
  },
  history: { scenario: "diary", path: "/history" },
  "history-empty": { scenario: "ready", path: "/history" },
  "history-sort": {
    scenario: "diary",
    path: "/history",
    steps: [tapControl(({ history }) => new RegExp(history.orders.date))],
  },
  "history-no-match": {
    scenario: "diary",
    path: "/history",
    steps: [fillField(({ history }) => history.searchPlaceholder, "xyzzy")],
  },
  "history-undo": {
    scenario: "diary",
    path: "/history",
    steps: [tapControl(() => /^鯖の塩焼き定食,/), tapControl(({ record }) => record.delete)],
  },
  "history-hide-offer": {
    scenario: "diary",
    path: "/want-to-try",
    steps: [openLongNamedShop, openForm, selectRating(1), typeMenu(LONG_MENU), saveForm],
  },
  graph: { scenario: "diary", path: "/genre-graph" },
  "graph-empty": { scenario: "ready", path: "/genre-graph" },
  share: { scenario: "diary", path: "/record/sample-6/share" },
  "share-long-text": {
    scenario: "diary",
    path: "/want-to-try",
    steps: [
      openLongNamedShop,
      openForm,
      selectRating(5),
      typeMenu(LONG_MENU),
      saveForm,
      tapControl(({ history }) => history.shareLabel.replace("{{menu}}", LONG_MENU)),
    ],
  },
  "settings-whole": { scenario: "inexact-alarms", path: "/settings", height: 1300 },
  "settings-denied": { scenario: "notifications-denied", path: "/settings" },
  "settings-one-source": { scenario: "hot-pepper-only", path: "/settings" },
  "settings-delete-all": {
    scenario: "ready",
    path: "/settings",
    steps: [tapControl(({ settings }) => settings.deleteAll)],
  },
  "settings-imported": {
    scenario: "ready",
    path: "/settings",
    steps: [importFile(JSON.stringify(EMPTY_BACKUP))],
  },
  "settings-import-rejected": {
    scenario: "ready",
    path: "/settings",
    steps: [importFile(JSON.stringify(EMPTY_BACKUP).slice(0, 40))],
  },
  hidden: { scenario: "diary", path: "/hidden-shops" },
  "hidden-empty": { scenario: "ready", path: "/hidden-shops" },
  "about-whole": { scenario: "ready", path: "/about", height: 1600 },
  "not-found": { scenario: "ready", path: "/no-such-page" },
  crash: { scenario: "render-error", path: "/map" },
};
