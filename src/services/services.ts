import type { ComponentRef, ComponentType, ReactNode, RefObject } from "react";
import type { View } from "react-native";

import type { CalendarDate } from "@/domain/diary/calendarDate";
import type { MapViewProps } from "@/domain/geo/mapView";
import type { Position } from "@/domain/geo/position";
import type { SourceId } from "@/domain/shop/shop";

import type { Clock } from "./clock";
import type { LocationService } from "./locationService";
import type { PlaceSearch } from "./places/placeSearch";
import type { Router } from "./places/router";
import type { ReminderScheduler } from "./reminderScheduler";
import type { ShopSource } from "./shopSources/shopSource";
import type { Database } from "./storage/database";

export type Connectivity = {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOffline: boolean) => void) => () => void;
};

export type ImageSharing = {
  /** False if the share sheet takes only the image, which must then contain the text. */
  readonly canSendText: boolean;
  /** Captures a visible view as a PNG and opens the share sheet. Cancelling resolves normally. */
  shareView: (viewRef: RefObject<ComponentRef<typeof View> | null>, text: string) => Promise<void>;
};

export type PickedFile = { sizeBytes: number; readBytes: () => Promise<Uint8Array> };

export type FileService = {
  /** Writes a temporary file and opens the share sheet. Cancelling resolves normally. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the backups and share images that were written for the share sheet. */
  deleteTemporaryFiles: () => Promise<void>;
};

/** Each method rejects if its target cannot be opened. */
export type LinkOpener = {
  /** Accepts http and https URLs only. */
  openWebPage: (url: string) => Promise<void>;
  /** Opens the phone's maps app. A null `from` starts at the device's live position. */
  openWalkingDirections: (from: Position | null, to: Position) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Opens the closest reachable page to the system-wide location switch. */
  openLocationSettings: () => Promise<void>;
};

/** The picker is open while it is mounted. */
export type DatePickerProps = {
  date: CalendarDate;
  maximumDate: CalendarDate;
  language: string;
  accentColor: string;
  /** Wraps a calendar that has no system dialog of its own. */
  renderDialog: (calendar: ReactNode) => ReactNode;
  /** May be called several times before `onDismiss`. */
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
};

/** Everything the app needs from outside. Each entry builds one and passes it to AppRoot. */
export type Services = {
  shopSources: Record<SourceId, ShopSource>;
  placeSearch: PlaceSearch;
  router: Router;
  reminderScheduler: ReminderScheduler;
  location: LocationService;
  connectivity: Connectivity;
  database: Database;
  imageSharing: ImageSharing;
  files: FileService;
  links: LinkOpener;
  clock: Clock;
  generateId: () => string;
  /** Null if this build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
};

/** The services that loading shops needs. */
export type ShopServices = Pick<Services, "shopSources" | "database" | "clock">;
