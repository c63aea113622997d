import { screen, within } from "@testing-library/react-native";

import type { LunchRecord } from "@/domain/diary/lunchRecord";

import { buildRecord } from "../../support/builders";
import { renderApp } from "../../support/renderApp";
import { openSharePreview, pressButton } from "../../support/userActions";

async function previewRecord(fields: Partial<LunchRecord> = {}, { canSendText = true } = {}) {
  const shareView = jest.fn().mockResolvedValue(undefined);
  await renderApp({
    records: [buildRecord({ menu: "Udon", ...fields })],
    path: "/history",
    overrides: { imageSharing: { canSendText, shareView } },
  });
  await openSharePreview("Udon");
  return { shareView, image: within(screen.getByTestId("share-image")) };
}

test("never shows the note", async () => {
  await previewRecord({ note: "Private remark" });

  expect(screen.queryByText(/Private remark/)).toBeNull();
});

test("omits a null price", async () => {
  await previewRecord({ price: null });

  expect(screen.queryByText(/¥/)).toBeNull();
});

test("puts the app's name on the card", async () => {
  const { image } = await previewRecord();

  expect(image.getByText("Hirudoki")).toBeOnTheScreen();
});

test("puts the text line in the image where the share sheet cannot carry text", async () => {
  const { image } = await previewRecord(
    { shopName: "Seto", rating: 3, price: 800 },
    { canSendText: false },
  );

  expect(image.getByText("Udon at Seto ★★★☆☆ ¥800")).toBeOnTheScreen();
});

test("cannot share before the card's illustration has loaded", async () => {
  await renderApp({ records: [buildRecord({ menu: "Udon" })], path: "/history" });

  await pressButton("Share Udon");

  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
});

test("says so when sharing fails", async () => {
  const { shareView } = await previewRecord();
  shareView.mockRejectedValue(new Error("Capture failed"));

  await pressButton("Share");

  expect(screen.getByText("Couldn't share the card. Please try again.")).toBeOnTheScreen();
});
