import { screen } from "@testing-library/react-native";

import { createFakeRouter } from "../support/fakePlaces";
import { emitEvent, renderApp } from "../support/renderApp";
import { changePlace, pressButton, pressRow } from "../support/userActions";

const PIN_LABEL = "Aoba, Ramen & tsukemen, 2 min walk";

async function openRoute() {
  await pressRow("Aoba");
  await pressButton("Route");
}

describe("Map", () => {
  test("a pin's callout opens Shop detail", async () => {
    await renderApp({ path: "/map" });

    await pressButton(PIN_LABEL);
    await pressButton(/^Aoba, .*2 min walk, Lunch ¥900/);

    expect(screen.getByRole("heading", { name: "Aoba" })).toBeOnTheScreen();
  });

  test("shows the offline message even with cached shops", async () => {
    const { connectivity } = await renderApp({ path: "/map" });

    await emitEvent(() => connectivity.setOffline(true));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test("explains a missing Maps key", async () => {
    await renderApp({ path: "/map", overrides: { MapView: null } });

    expect(screen.getByText("The map isn't available")).toBeOnTheScreen();
  });
});

describe("Route", () => {
  test("shows the router's time and distance", async () => {
    await renderApp();

    await openRoute();

    expect(screen.getByText("8 min walk")).toBeOnTheScreen();
    expect(screen.getByText("640 m")).toBeOnTheScreen();
  });

  test("names a chosen place as its start", async () => {
    await renderApp();
    await changePlace("Ueno");

    await openRoute();

    expect(screen.getByLabelText("From 上野 Ueno")).toBeOnTheScreen();
  });

  test("Open in Maps starts at a chosen place", async () => {
    const { links } = await renderApp();
    await changePlace("Ueno");
    await openRoute();

    await pressButton("Open in Maps");

    expect(links.openWalkingDirections.mock.calls).toMatchObject([
      [{ lat: 35.714, lng: 139.777 }, { name: "Aoba" }],
    ]);
  });

  test("keeps its figures without a Maps key", async () => {
    await renderApp({ overrides: { MapView: null } });

    await openRoute();

    expect(screen.getByText("8 min walk")).toBeOnTheScreen();
  });

  test("shows the offline message", async () => {
    const { connectivity } = await renderApp();
    await emitEvent(() => connectivity.setOffline(true));

    await openRoute();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test("says so when the router fails", async () => {
    await renderApp({ overrides: { router: createFakeRouter({ isOffline: true }) } });

    await openRoute();

    expect(screen.getByText("Couldn't show the route")).toBeOnTheScreen();
  });
});
