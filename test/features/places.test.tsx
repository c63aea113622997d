import { screen } from "@testing-library/react-native";

import { createFakePlaceSearch } from "../support/fakePlaces";
import { renderApp, restartApp } from "../support/renderApp";
import { changePlace, pressButton, typeText } from "../support/userActions";

test("the place data is not loaded until the screen opens", async () => {
  const { placeSearch } = await renderApp();
  expect(placeSearch.preloadIndex).toHaveBeenCalledTimes(0);

  await pressButton(/Change place$/);

  expect(placeSearch.preloadIndex).toHaveBeenCalledTimes(1);
});

test("a suggestion gives the name, romaji, prefecture and lines", async () => {
  await renderApp();
  await pressButton(/Change place$/);

  await typeText("Station or town", "Ueno");

  expect(
    screen.getByRole("button", { name: "上野, Ueno, Station · Tokyo, JR山手線" }),
  ).toBeOnTheScreen();
});

test("says so when nothing matches", async () => {
  await renderApp();
  await pressButton(/Change place$/);

  await typeText("Station or town", "xyzzy");

  expect(screen.getByText("No matching place")).toBeOnTheScreen();
});

test("says so when the search fails", async () => {
  await renderApp({
    overrides: { placeSearch: createFakePlaceSearch({ isOffline: true }) },
  });
  await pressButton(/Change place$/);

  await typeText("Station or town", "Ueno");

  expect(screen.getByText("Couldn't search places")).toBeOnTheScreen();
});

test("Use current location resets the origin", async () => {
  await renderApp();
  await changePlace("Ueno");

  await pressButton(/Change place$/);
  await pressButton("Use current location");

  expect(screen.getByText("Current location")).toBeOnTheScreen();
});

test("a cold start uses the current location", async () => {
  const services = await renderApp();
  await changePlace("Ueno");

  await restartApp(services);

  expect(screen.getByText("Current location")).toBeOnTheScreen();
});

test("a chosen place is listed as recent after a restart", async () => {
  const services = await renderApp();
  await changePlace("Ueno");

  await restartApp(services);
  await pressButton(/Change place$/);

  expect(screen.getByRole("button", { name: /^上野, Ueno/ })).toBeOnTheScreen();
});
