import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SOURCE_IDS, type SourceId } from "@/domain/shop/shop";
import { toggleItem } from "@/lib/arrays";
import { useServices } from "@/providers/appContext";
import { useActiveSourceIds } from "@/providers/useActiveSourceIds";
import RowGroup from "@/ui/rows/RowGroup";
import SwitchRow from "@/ui/rows/SwitchRow";

import { useSettingsUpdate } from "../hooks/useSettingsUpdate";

export default function SourcesSection(): ReactNode {
  const { t } = useTranslation();
  const { shopSources } = useServices();
  const activeSourceIds = useActiveSourceIds();
  const updateSettings = useSettingsUpdate();

  function getDisabledReason(sourceId: SourceId): string | undefined {
    if (!shopSources[sourceId].hasApiKey) return t("settings.sourceNotSetUp");
    const isOnlyActiveSource = activeSourceIds.every((activeId) => activeId === sourceId);
    return isOnlyActiveSource ? t("settings.sourceRequired") : undefined;
  }

  return (
    <RowGroup label={t("settings.sourcesSection")}>
      {SOURCE_IDS.map((sourceId) => (
        <SwitchRow
          key={sourceId}
          icon="server-outline"
          label={t(`sources.${sourceId}`)}
          description={getDisabledReason(sourceId)}
          isOn={activeSourceIds.includes(sourceId)}
          isDisabled={getDisabledReason(sourceId) !== undefined}
          onChange={() => updateSettings({ sources: toggleItem(activeSourceIds, sourceId) })}
        />
      ))}
    </RowGroup>
  );
}
