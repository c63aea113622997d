import { createBundledPlaceSearch } from "@/services/places/bundledPlaceSearch";
import { createStraightLineRouter } from "@/services/places/straightLineRouter";
import type { Connectivity, PickedFile } from "@/services/services";
import { randomUUID } from "expo-crypto";
import { captureRef } from "react-native-view-shot";

import type { Host } from "./host";
import BrowserDatePicker from "../components/BrowserDatePicker";
import SchematicMap from "../components/SchematicMap";
import { SCENARIO_NAMES } from "../scenarios/scenarios";
import { createFakeLocation } from "../standIns/fakeLocation";
import { createFakeReminderScheduler } from "../standIns/fakeReminderScheduler";

import "./browser.css";

const PERMISSIONS_STORAGE_KEY = "hasGrantedPermissions";

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(!navigator.onLine);
    window.addEventListener("online", reportState, controller);
    window.addEventListener("offline", reportState, controller);
    reportState();
    return () => controller.abort();
  },
};

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement("a"), { download: fileName, href: url }).click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readBytes: () => new Response(file).bytes() } : null);
    };
    input.click();
  });
}

async function describePhoneAction(action: string): Promise<void> {
  window.alert(`On a phone this opens ${action}.`);
}

/** Sharing downloads the file, and both permissions are granted at the first prompt. */
export function createBrowserHost(): Host {
  const permissionStatus = localStorage.getItem(PERMISSIONS_STORAGE_KEY)
    ? "granted"
    : "undetermined";
  const location = createFakeLocation({ permissionStatus });

  return {
    services: {
      placeSearch: createBundledPlaceSearch(),
      router: createStraightLineRouter(),
      reminderScheduler: createFakeReminderScheduler({ permissionStatus }),
      location: {
        ...location,
        requestPermission() {
          localStorage.setItem(PERMISSIONS_STORAGE_KEY, "true");
          return location.requestPermission();
        },
      },
      connectivity,
      imageSharing: {
        canSendText: false,
        shareView: async (viewRef) =>
          downloadFile("lunch.png", await captureRef(viewRef, { result: "data-uri" })),
      },
      files: {
        shareJsonFile: async (fileName, json) =>
          downloadFile(fileName, URL.createObjectURL(new Blob([json]))),
        pickFile,
        deleteTemporaryFiles: async () => undefined,
      },
      links: {
        openWebPage: describePhoneAction,
        openWalkingDirections: (_from, to) =>
          describePhoneAction(`directions to ${to.lat}, ${to.lng}`),
        openAppSettings: () => describePhoneAction("the app's system settings"),
        openLocationSettings: () => describePhoneAction("the location settings"),
      },
      generateId: randomUUID,
      MapView: SchematicMap,
      DatePicker: BrowserDatePicker,
    },
    subscribeToScenario(listener) {
      const requestedName =
        new URLSearchParams(window.location.search).get("scenario") ?? "default";
      const scenarioName = SCENARIO_NAMES.find((name) => name === requestedName);
      if (!scenarioName) {
        throw new Error(
          `Unknown scenario "${requestedName}". Expected one of: ${SCENARIO_NAMES.join(", ")}`,
        );
      }
      listener(scenarioName);
    },
  };
}
