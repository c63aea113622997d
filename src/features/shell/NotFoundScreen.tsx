import type { ReactNode } from "react";

import MissingItemScreen from "@/ui/MissingItemScreen";

export default function NotFoundScreen(): ReactNode {
  return <MissingItemScreen item="page" />;
}
