import type { ReactNode } from "react";

import { buildNewDraft } from "@/domain/diary/recordDraft";
import { useClockStore } from "@/providers/storeHooks";
import { useRouteShop } from "@/providers/useRouteShop";

import RecordForm from "./components/form/RecordForm";

/** With no `shopId` parameter, the user types the shop's name. */
export default function NewRecordScreen(): ReactNode {
  const shop = useRouteShop()?.shop;
  const today = useClockStore((state) => state.today);
  return <RecordForm initialDraft={buildNewDraft(today, shop)} />;
}
