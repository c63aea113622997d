import { openBrowserAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";

import { createLinkOpener } from "@/services/device/linkOpener";

import { describeOnPlatform } from "../../support/platform";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

const links = createLinkOpener();

test("opens a web page with a lowercase scheme", async () => {
  await links.openWebPage("HTTPS://shop.example/coupon");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://shop.example/coupon");
});

test.each(["javascript:alert(1)", "tel:0120000000", "not a URL"])(
  "refuses to open %s",
  async (url) => {
    await expect(links.openWebPage(url)).rejects.toThrow();

    expect(openBrowserAsync).not.toHaveBeenCalled();
  },
);

test("opens walking directions in the platform's maps app", async () => {
  await links.openWalkingDirections({ lat: 35.1, lng: 139.1 }, { lat: 35.2, lng: 139.2 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?dirflg=w&saddr=35.1%2C139.1&daddr=35.2%2C139.2",
      android:
        "https://www.google.com/maps/dir/?api=1&travelmode=walking&origin=35.1%2C139.1&destination=35.2%2C139.2",
    }),
  );
});

describeOnPlatform("android", () => {
  test("opens the system's location switch", async () => {
    await links.openLocationSettings();

    expect(jest.mocked(Linking.sendIntent).mock.lastCall?.[0]).toBe(
      "android.settings.LOCATION_SOURCE_SETTINGS",
    );
  });
});
