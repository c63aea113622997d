import type { ReactNode } from "react";

import MissingItemScreen from "@/ui/MissingItemScreen";

import SharePreview from "./components/share/SharePreview";
import { useRouteRecord } from "./hooks/useRouteRecord";

export default function ShareRecordScreen(): ReactNode {
  const record = useRouteRecord();
  return record ? <SharePreview record={record} /> : <MissingItemScreen item="record" />;
}
