import { createStore, type StoreApi } from "zustand/vanilla";

import { type CalendarDate, toCalendarDate } from "@/domain/diary/calendarDate";
import type { Services } from "@/services/services";

export type ClockState = {
  /** Updated once a minute and on foreground. */
  currentTime: Date;
  today: CalendarDate;
  updateTime: () => void;
};

export function createClockStore({ clock }: Services): StoreApi<ClockState> {
  function readClock(): Pick<ClockState, "currentTime" | "today"> {
    const currentTime = clock.getCurrentTime();
    return { currentTime, today: toCalendarDate(currentTime) };
  }

  return createStore<ClockState>((set) => ({
    ...readClock(),
    updateTime: () => set(readClock()),
  }));
}
