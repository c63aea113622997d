import type { Stores } from "../createStores";

/** Reads everything that the stores keep in the database. */
export async function loadStoredData(stores: Stores): Promise<void> {
  await stores.catalog.getState().loadCatalog();
  await Promise.all([
    stores.settings.getState().loadSettings(),
    stores.origin.getState().loadRecentPlaces(),
    stores.savedShops.getState().loadEntries(),
    stores.hiddenShops.getState().loadEntries(),
    stores.diary.getState().loadRecords(),
  ]);
}
