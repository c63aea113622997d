import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { calculateWalkMinutes } from "@/domain/geo/distance";
import { RANGES_M, RESULT_COUNTS } from "@/domain/settings/settings";
import { getCanonicalShopIds } from "@/domain/shop/shopList";
import { useCatalogStore, useHiddenShopsStore, useSettingsStore } from "@/providers/storeHooks";
import ActionRow from "@/ui/rows/ActionRow";
import RowGroup from "@/ui/rows/RowGroup";
import SwitchRow from "@/ui/rows/SwitchRow";

import SegmentedRow from "./SegmentedRow";
import { useSettingsUpdate } from "../hooks/useSettingsUpdate";

export default function FinderSection(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);
  const hiddenEntries = useHiddenShopsStore((state) => state.entries);
  const aliases = useCatalogStore((state) => state.catalog.aliases);
  const updateSettings = useSettingsUpdate();

  return (
    <RowGroup label={t("settings.findingSection")}>
      <SegmentedRow
        label={t("settings.range")}
        hint={t("settings.rangeHint", { minutes: calculateWalkMinutes(settings.rangeM) })}
        options={RANGES_M}
        selectedOption={settings.rangeM}
        formatOption={(rangeM) => `${rangeM} m`}
        onSelect={(rangeM) => updateSettings({ rangeM })}
      />
      <SegmentedRow
        label={t("settings.resultCount")}
        options={RESULT_COUNTS}
        selectedOption={settings.maxResults}
        formatOption={String}
        onSelect={(maxResults) => updateSettings({ maxResults })}
      />
      <SwitchRow
        icon="time-outline"
        label={t("settings.skipClosed")}
        isOn={settings.skipClosedShops}
        onChange={(skipClosedShops) => updateSettings({ skipClosedShops })}
      />
      <ActionRow
        icon="eye-off-outline"
        label={t("hidden.title")}
        value={String(getCanonicalShopIds(hiddenEntries, aliases).size)}
        destination="screen"
        onPress={() => router.navigate("/hidden-shops")}
      />
    </RowGroup>
  );
}
