import { randomUUID } from "expo-crypto";

import { createConnectivity } from "./connectivity";
import { createFileService } from "./fileService";
import { createImageSharing } from "./imageSharing";
import { createLinkOpener } from "./linkOpener";
import { createLocationService } from "./location";
import NativeDatePicker from "./NativeDatePicker";
import NativeMapView, { canShowNativeMap } from "./NativeMapView";
import { createReminderScheduler } from "./reminders";
import { openSqliteConnection } from "./sqliteConnection";
import { createBundledPlaceSearch } from "../places/bundledPlaceSearch";
import { createStraightLineRouter } from "../places/straightLineRouter";
import type { Services } from "../services";
import { createGurunaviSource } from "../shopSources/gurunavi/gurunaviSource";
import { createHotPepperSource } from "../shopSources/hotPepper/hotPepperSource";
import { createDatabase } from "../storage/database";

const DATABASE_NAME = "hirudoki.db";

export function createDeviceServices(): Services {
  const clock = { getCurrentTime: () => new Date() };

  return {
    shopSources: {
      A: createHotPepperSource({
        apiKey: process.env.EXPO_PUBLIC_HOT_PEPPER_API_KEY,
        fetch,
        clock,
      }),
      B: createGurunaviSource({
        apiKey: process.env.EXPO_PUBLIC_GURUNAVI_API_KEY,
        baseUrl: process.env.EXPO_PUBLIC_GURUNAVI_BASE_URL,
        fetch,
        clock,
      }),
    },
    placeSearch: createBundledPlaceSearch(),
    router: createStraightLineRouter(),
    reminderScheduler: createReminderScheduler(),
    location: createLocationService(),
    connectivity: createConnectivity(),
    database: createDatabase(() => openSqliteConnection(DATABASE_NAME)),
    imageSharing: createImageSharing(),
    files: createFileService(),
    links: createLinkOpener(),
    clock,
    generateId: randomUUID,
    MapView: canShowNativeMap() ? NativeMapView : null,
    DatePicker: NativeDatePicker,
  };
}
