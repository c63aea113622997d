import { createStore, type StoreApi } from "zustand/vanilla";

import type { SortOrder } from "@/domain/diary/sortRecords";

/** The part of History's view state that the record form also changes. */
export type HistoryViewState = {
  sortOrder: SortOrder;
  query: string;
  /** The latest added record, which History scrolls to. */
  addedRecordId: string | null;
  /** The low-rated record whose shop History offers to hide from picks. */
  hideOfferRecordId: string | null;
  setSortOrder: (sortOrder: SortOrder) => void;
  setQuery: (query: string) => void;
  revealAddedRecord: (recordId: string) => void;
  setHideOffer: (recordId: string | null) => void;
};

export function createHistoryViewStore(): StoreApi<HistoryViewState> {
  return createStore<HistoryViewState>((set) => ({
    sortOrder: "date",
    query: "",
    addedRecordId: null,
    hideOfferRecordId: null,
    setSortOrder: (sortOrder) => set({ sortOrder }),
    setQuery: (query) => set({ query }),
    revealAddedRecord: (addedRecordId) => set({ addedRecordId, sortOrder: "date", query: "" }),
    setHideOffer: (hideOfferRecordId) => set({ hideOfferRecordId }),
  }));
}
