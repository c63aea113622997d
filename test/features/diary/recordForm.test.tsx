import { fireEvent, screen } from "@testing-library/react-native";

import { buildRecord } from "../../support/builders";
import { flushUpdates, renderApp, restartApp } from "../../support/renderApp";
import { getRecordMenus, getRecordRowLabels } from "../../support/screenQueries";
import { rejectWrites, runSql } from "../../support/testDatabase";
import { AOBA_ID, type TestOptions } from "../../support/testServices";
import {
  pressButton,
  pressControl,
  pressRow,
  submitRecordForm,
  typeText,
} from "../../support/userActions";

async function openFormAtAoba(options?: TestOptions) {
  const services = await renderApp(options);
  await pressRow("Aoba");
  await pressButton("Record lunch");
  return services;
}

test("the category defaults to the shop's genre", async () => {
  await openFormAtAoba();

  expect(screen.getByRole("radio", { name: "Ramen & tsukemen" })).toBeChecked();
});

test("saving an empty form names each missing field", async () => {
  await openFormAtAoba();

  await pressButton("Save");

  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "Choose a rating.",
    "Enter what you ate.",
  ]);
});

test("the price １，２００円 is saved as 1200", async () => {
  await openFormAtAoba();

  await submitRecordForm({ price: "１，２００円" });

  expect(getRecordRowLabels()[0]).toContain("¥1,200");
});

test("the price 900.5 is an error", async () => {
  await openFormAtAoba();

  await submitRecordForm({ price: "900.5" });

  expect(screen.getByRole("alert")).toHaveTextContent("Enter whole yen from 0 to 100,000.");
});

test("a 60-character menu with 𠮷 and an emoji is saved whole", async () => {
  const menu = `𠮷${"あ".repeat(58)}🍜`;
  const services = await openFormAtAoba();

  await submitRecordForm({ menu });
  await restartApp(services, "/history");

  expect(getRecordMenus()).toEqual([menu]);
});

test("typing changes no prop that would interrupt Japanese composition", async () => {
  await openFormAtAoba();

  await typeText("Menu", "らーめ");

  const { value, defaultValue, maxLength } = screen.getByLabelText("Menu").props;
  expect({ value, defaultValue, maxLength }).toEqual({
    value: undefined,
    defaultValue: "",
    maxLength: undefined,
  });
});

test("a repeat lunch takes four taps from Shop detail", async () => {
  await renderApp({ records: [buildRecord({ shopId: AOBA_ID, menu: "Tsukemen", price: 1150 })] });
  await pressRow("Aoba");

  await pressButton("Record lunch");
  await pressButton("Tsukemen · ¥1,150");
  await pressControl("radio", "5 stars");
  await pressButton("Save");

  expect(getRecordRowLabels()[0]).toBe("Tsukemen, Aoba, ¥1,150, 5 stars, Today");
});

test("a double tap saves once", async () => {
  const { database } = await openFormAtAoba();
  await typeText("Menu", "Shio");
  await pressControl("radio", "4 stars");
  // Keeps the first write pending while the second tap arrives.
  void database.runTask(() => new Promise((resolve) => setTimeout(resolve, 10)));

  await fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await flushUpdates();

  expect(await runSql(database, "SELECT menu FROM lunch_records")).toEqual([{ menu: "Shio" }]);
});

test("a rejected write shows a message and keeps the input for another try", async () => {
  const { database } = await openFormAtAoba();
  await rejectWrites(database);
  await submitRecordForm({ menu: "Shio" });
  expect(screen.getByText(/^Couldn't save\. What you entered is still here/)).toBeOnTheScreen();

  await runSql(database, "PRAGMA query_only = OFF");
  await pressButton("Save");

  expect(getRecordRowLabels()).toEqual(["Shio, Aoba, ¥900, 4 stars, Today"]);
});

describe("closing the form", () => {
  test("does not ask if nothing was entered", async () => {
    await openFormAtAoba();

    await pressButton("Close");

    expect(screen.getByRole("heading", { name: "Aoba" })).toBeOnTheScreen();
  });

  test.each([
    ["Keep editing", "Record lunch"],
    ["Discard", "Aoba"],
  ])("after typing, %s ends on the screen titled %s", async (answer, expectedTitle) => {
    await openFormAtAoba();
    await typeText("Menu", "Shio");

    await pressButton("Close");
    await pressButton(answer);

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe("Add lunch", () => {
  test("records a lunch at a typed shop", async () => {
    await renderApp({ path: "/history" });
    await pressButton("Add lunch");

    await typeText("Shop", " Food truck ");
    await submitRecordForm({ menu: "Tacos" });

    expect(getRecordRowLabels()).toEqual(["Tacos, Food truck, ¥900, 4 stars, Today"]);
  });

  test("suggests a name that was typed before", async () => {
    await renderApp({
      records: [buildRecord({ shopId: "manual:キッチンカー", shopName: "キッチンカー" })],
      path: "/history",
    });
    await pressButton("Add lunch");
    await typeText("Shop", "きっちん");

    await pressButton("キッチンカー");

    expect(screen.getByLabelText("Shop")).toHaveDisplayValue("キッチンカー");
  });
});

describe("editing", () => {
  async function openUdonRecord(shopId = "manual:canteen") {
    await renderApp({
      records: [buildRecord({ menu: "Udon", shopId, shopName: "Aoba" })],
      path: "/history",
    });
    await pressRow("Udon");
  }

  test("replaces the record", async () => {
    await openUdonRecord();

    await typeText("Menu", "Soba");
    await pressButton("Save");

    expect(getRecordMenus()).toEqual(["Soba"]);
  });

  test("can delete the record", async () => {
    await openUdonRecord();

    await pressButton("Delete this lunch");

    expect(screen.getByText("No lunches recorded yet")).toBeOnTheScreen();
  });

  test("links to a listed shop", async () => {
    await openUdonRecord(AOBA_ID);

    await pressButton("View Aoba");

    expect(screen.getByRole("heading", { name: "Aoba" })).toBeOnTheScreen();
  });

  test("does not link to a typed shop", async () => {
    await openUdonRecord();

    expect(screen.queryByRole("button", { name: "View Aoba" })).toBeNull();
  });
});
