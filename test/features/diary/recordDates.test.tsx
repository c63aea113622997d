import { screen } from "@testing-library/react-native";

import type { DatePickerProps } from "@/services/services";

import { buildRecord } from "../../support/builders";
import { emitEvent, renderApp, returnToForeground } from "../../support/renderApp";
import { getRecordRowLabels } from "../../support/screenQueries";
import { runSql } from "../../support/testDatabase";
import { setTimeZone } from "../../support/timeZone";
import { pressButton, pressRow, recordLunchAt, typeText } from "../../support/userActions";

const DatePicker = jest.fn((_props: DatePickerProps) => null);
const getPickerProps = () => DatePicker.mock.lastCall![0];

test("at 08:30 in Japan the form's date is that day, not the UTC day", async () => {
  await renderApp({ time: "2027-01-12T08:30:00+09:00", path: "/history" });
  await pressButton("Add lunch");

  expect(screen.getByRole("button", { name: "Date: Today, Jan 12" })).toBeOnTheScreen();
});

test("after Monday to Thursday in the background the form's date is Thursday", async () => {
  await renderApp({ time: "2027-01-18T12:00:00+09:00", path: "/history" });

  await returnToForeground("2027-01-21T12:00:00+09:00");
  await pressButton("Add lunch");

  expect(screen.getByRole("button", { name: "Date: Today, Jan 21" })).toBeOnTheScreen();
});

test("the picker offers no date after today", async () => {
  await renderApp({ path: "/history", overrides: { DatePicker } });
  await pressButton("Add lunch");

  await pressButton(/^Date:/);

  expect(getPickerProps().maximumDate).toBe("2027-01-12");
});

test("a picked date replaces the form's date", async () => {
  await renderApp({ path: "/history", overrides: { DatePicker } });
  await pressButton("Add lunch");
  await pressButton(/^Date:/);

  await emitEvent(() => getPickerProps().onSelect("2026-12-28"));

  expect(screen.getByRole("button", { name: "Date: Dec 28, 2026" })).toBeOnTheScreen();
});

describe("a lunch saved on 2027-01-12 in Osaka and edited in Los Angeles", () => {
  async function editNoteInLosAngeles() {
    const services = await renderApp({
      time: "2027-01-12T12:30:00+09:00",
      overrides: { DatePicker },
    });
    await recordLunchAt("Aoba", { menu: "Shio" });
    setTimeZone("America/Los_Angeles");
    await returnToForeground();
    await pressRow("Shio");
    await typeText("Note (optional)", "Edited");
    await pressButton("Save");
    return services;
  }

  test("is stored with its date unchanged", async () => {
    const { database } = await editNoteInLosAngeles();

    expect(await runSql(database, "SELECT date, note FROM lunch_records")).toEqual([
      { date: "2027-01-12", note: "Edited" },
    ]);
  });

  test("keeps its date in History", async () => {
    await editNoteInLosAngeles();

    expect(getRecordRowLabels()).toEqual(["Shio, Aoba, ¥900, 4 stars, Tue, Jan 12"]);
  });

  test("keeps its date in the picker", async () => {
    await editNoteInLosAngeles();

    await pressRow("Shio");
    await pressButton(/^Date:/);

    expect(getPickerProps()).toMatchObject({ date: "2027-01-12", maximumDate: "2027-01-12" });
  });

  test("keeps its date on the share card", async () => {
    await editNoteInLosAngeles();

    await pressButton("Share Shio");

    expect(screen.getByText("Tue, Jan 12, 2027")).toBeOnTheScreen();
  });
});

describe("records on 2026-01-12 and 2027-01-12", () => {
  const records = [buildRecord({ date: "2026-01-12" }), buildRecord({ date: "2027-01-12" })];

  test("are listed under their own years", async () => {
    await renderApp({ records, path: "/history" });

    expect(
      screen.getAllByRole("heading", { name: /^January/ }).map((heading) => heading.props.children),
    ).toEqual(["January 2027", "January 2026"]);
  });

  test("are both counted in the graph", async () => {
    await renderApp({ records, path: "/genre-graph" });

    expect(screen.getByLabelText("Japanese: 2 lunches")).toBeOnTheScreen();
    expect(screen.getByText("Jan 12, 2026 – Jan 12, 2027")).toBeOnTheScreen();
  });
});
