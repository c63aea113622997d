import { screen } from "@testing-library/react-native";

import { buildRecord, buildRecords } from "../../support/builders";
import { renderApp, restartApp } from "../../support/renderApp";
import { getRecordMenus } from "../../support/screenQueries";
import { rejectWrites, runSql } from "../../support/testDatabase";
import {
  pressButton,
  pressControl,
  pressTab,
  recordLunchAt,
  swipeRow,
  typeText,
} from "../../support/userActions";

const RECORDS = [
  buildRecord({ menu: "味噌ラーメン", price: 1100, date: "2027-01-07" }),
  buildRecord({ menu: "Udon", price: 500, date: "2027-01-06" }),
];

const renderHistory = (records = RECORDS) => renderApp({ records, path: "/history" });

test.each(["/history", "/genre-graph"])("%s starts with its empty state", async (path) => {
  await renderApp({ path });

  expect(screen.getByText("No lunches recorded yet")).toBeOnTheScreen();
});

test("shows this month's total and average", async () => {
  await renderHistory();

  expect(screen.getByText("¥1,600")).toBeOnTheScreen();
  expect(screen.getByText("¥800 on average")).toBeOnTheScreen();
});

test("search narrows the list", async () => {
  await renderHistory();

  await typeText("Menu, shop or note", "らーめん");

  expect(getRecordMenus()).toEqual(["味噌ラーメン"]);
});

test("says so when the search matches nothing", async () => {
  await renderHistory();

  await typeText("Menu, shop or note", "pizza");

  expect(screen.getByText("No matching lunches")).toBeOnTheScreen();
});

test("a new record returns History to date order with no search", async () => {
  await renderHistory();
  await pressButton("Sort: Date");
  await pressControl("radio", /^Price/);
  await typeText("Menu, shop or note", "udon");
  await pressTab("Top");

  await recordLunchAt("Aoba", { menu: "Shio" });

  expect(getRecordMenus()).toEqual(["Shio", "味噌ラーメン", "Udon"]);
});

test("Undo restores a deleted record to the database", async () => {
  const services = await renderHistory();
  await swipeRow("味噌ラーメン");

  await pressButton("Undo");
  await restartApp(services, "/history");

  expect(getRecordMenus()).toEqual(["味噌ラーメン", "Udon"]);
});

test("an Undo that fails can be tried again", async () => {
  const { database } = await renderHistory();
  await swipeRow("Udon");
  await rejectWrites(database);
  await pressButton("Undo");

  await runSql(database, "PRAGMA query_only = OFF");
  await pressButton("Undo");

  expect(getRecordMenus()).toEqual(["味噌ラーメン", "Udon"]);
});

test("a deletion that fails keeps the row, and says so", async () => {
  const { database } = await renderHistory();
  await rejectWrites(database);

  await swipeRow("Udon");

  expect(getRecordMenus()).toContain("Udon");
  expect(screen.getByText(/^Couldn't save the change/)).toBeOnTheScreen();
});

test("renders only the visible rows of a ten-year diary", async () => {
  await renderHistory(buildRecords(2500));

  expect(getRecordMenus().length).toBeGreaterThan(5);
  expect(getRecordMenus().length).toBeLessThan(25);
});
