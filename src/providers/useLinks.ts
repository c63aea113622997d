import type { LinkOpener } from "@/services/services";

import { useServices } from "./appContext";
import { useFailureToast } from "./useFailureToast";

/** The link opener, with each failure reported in a toast. */
export function useLinks(): LinkOpener {
  const { links } = useServices();
  const reportFailure = useFailureToast("open");

  return {
    openWebPage: (url) => links.openWebPage(url).catch(reportFailure),
    openWalkingDirections: (from, to) => links.openWalkingDirections(from, to).catch(reportFailure),
    openAppSettings: () => links.openAppSettings().catch(reportFailure),
    openLocationSettings: () => links.openLocationSettings().catch(reportFailure),
  };
}
