import { screen } from "@testing-library/react-native";
import { useLocales } from "expo-localization";

import { buildRecord } from "../support/builders";
import { renderApp, restartApp } from "../support/renderApp";
import { getRecordMenus, getShopRowNames } from "../support/screenQueries";
import { runSql } from "../support/testDatabase";
import { pressButton, pressTab } from "../support/userActions";

jest.mock("expo-localization", () => ({ useLocales: jest.fn() }));

function setSystemLanguage(languageCode: string) {
  jest.mocked(useLocales).mockReturnValue([{ languageCode }] as never);
}

beforeEach(() => setSystemLanguage("en"));

test("follows a Japanese system language", async () => {
  setSystemLanguage("ja");

  await renderApp();

  expect(screen.getByText("今日のおすすめ")).toBeOnTheScreen();
});

test.each(["/no-such-page", "/shop/A:unknown"])("%s offers a way back to Top", async (path) => {
  await renderApp({ path });

  await pressButton("Back");

  expect(getShopRowNames()).toEqual(["Aoba"]);
});

test("a render error shows the error screen", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const MapView = () => {
    throw new Error("Render failed");
  };

  await renderApp({ path: "/map", overrides: { MapView } });

  consoleError.mockRestore();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

describe("the database", () => {
  async function restartWithSchemaVersion(version: number) {
    const services = await renderApp({ records: [buildRecord({ menu: "Udon" })] });
    await runSql(services.database, `PRAGMA user_version = ${version}`);
    await restartApp(services);
    return services;
  }

  test("shows an error screen when a migration fails", async () => {
    await restartWithSchemaVersion(0);

    expect(screen.getByText("Couldn't open your diary")).toBeOnTheScreen();
  });

  test("asks for an update when it is newer than the app", async () => {
    await restartWithSchemaVersion(999);

    expect(screen.getByText(/^It was saved by a newer version/)).toBeOnTheScreen();
  });

  test("opens with every record on Retry after a failed migration", async () => {
    const { database } = await restartWithSchemaVersion(0);
    await runSql(database, "PRAGMA user_version = 1");

    await pressButton("Retry");
    await pressTab("History");

    expect(getRecordMenus()).toEqual(["Udon"]);
  });
});
