import { screen } from "@testing-library/react-native";

import { buildBackupJson, buildRecords } from "../../support/builders";
import { renderApp, restartApp } from "../../support/renderApp";
import { getShopRowLabels } from "../../support/screenQueries";
import { runSql } from "../../support/testDatabase";
import { AOBA, AOBA_ID, setPickedFile, type TestServices } from "../../support/testServices";
import { pressButton } from "../../support/userActions";

const TWO_RECORD_BACKUP = buildBackupJson({ records: buildRecords(2) });

async function importFile({ files }: TestServices, text: string) {
  setPickedFile(files, text);
  await pressButton(/^Import a backup/);
}

async function countStoredRecords({ database }: TestServices) {
  return (await runSql(database, "SELECT id FROM lunch_records")).length;
}

test("Export sends a dated JSON file to the share sheet", async () => {
  const { files } = await renderApp({ path: "/settings" });

  await pressButton(/^Export a backup/);

  expect(files.shareJsonFile).toHaveBeenCalledWith(
    "hirudoki-backup-2027-01-12.json",
    expect.stringContaining('"version": 1'),
  );
});

describe("with 3 records", () => {
  const renderWithThreeRecords = () => renderApp({ records: buildRecords(3), path: "/settings" });

  test("a truncated file gives an error and 3 records", async () => {
    const services = await renderWithThreeRecords();

    await importFile(services, TWO_RECORD_BACKUP.slice(0, -40));

    expect(screen.getByText(/^The file is damaged or incomplete/)).toBeOnTheScreen();
    expect(await countStoredRecords(services)).toBe(3);
  });

  test("a 2-record backup gives 5", async () => {
    const services = await renderWithThreeRecords();

    await importFile(services, TWO_RECORD_BACKUP);

    expect(screen.getByText(/^Lunches: 2 added, 0 updated, 0 already here/)).toBeOnTheScreen();
    expect(await countStoredRecords(services)).toBe(5);
  });

  test("the same backup twice still gives 5", async () => {
    const services = await renderWithThreeRecords();
    await importFile(services, TWO_RECORD_BACKUP);
    await pressButton("OK");

    await importFile(services, TWO_RECORD_BACKUP);

    expect(screen.getByText(/^Lunches: 0 added, 0 updated, 2 already here/)).toBeOnTheScreen();
    expect(await countStoredRecords(services)).toBe(5);
  });
});

test("an imported saved shop gets its details from the provider", async () => {
  const services = await renderApp({ shops: [{ ...AOBA, distanceM: 2000 }], path: "/settings" });
  const savedShops = [{ shopId: AOBA_ID, addedAt: "2027-01-01T00:00:00Z" }];
  await importFile(
    services,
    buildBackupJson({
      savedShops,
      shops: [{ id: AOBA_ID, name: "Aoba", genre: "ramen", lat: 35.69, lng: 139.77 }],
    }),
  );

  await restartApp(services, "/want-to-try");

  expect(getShopRowLabels()[0]).toContain("Lunch ¥900");
});

test("cancelling the file picker shows no dialog", async () => {
  const { files } = await renderApp({ path: "/settings" });
  files.pickFile.mockResolvedValue(null);

  await pressButton(/^Import a backup/);

  expect(screen.queryByRole("button", { name: "OK" })).toBeNull();
});
