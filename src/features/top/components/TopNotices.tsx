import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatClockTime } from "@/i18n/formatDates";
import { formatOrigin } from "@/i18n/formatShop";
import { useConnectivityStore, useNearbyStore } from "@/providers/storeHooks";
import { useActiveSourceIds } from "@/providers/useActiveSourceIds";
import type { NearbyList } from "@/providers/useNearbyShops";
import NoticeBar from "@/ui/NoticeBar";
import SourceFailureNotice from "@/ui/shop/SourceFailureNotice";

import LocationNotices from "./LocationNotices";

type Props = { list: NearbyList; onRetry: () => void };

export default function TopNotices({ list, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const failedSourceIds = useNearbyStore((state) => state.failedSourceIds);
  const activeSourceCount = useActiveSourceIds().length;
  const time = formatClockTime(list.fetchedAtMs);

  function renderLoadNotice(): ReactNode {
    if (isOffline) {
      const origin =
        list.origin.mode === "place" ? formatOrigin(t, list.origin) : t("origin.earlier");
      return (
        <NoticeBar
          icon="cloud-offline-outline"
          message={t("notices.offline", { time })}
          detail={list.isFallback ? t("notices.around", { origin }) : undefined}
        />
      );
    }
    if (failedSourceIds.length === activeSourceCount) {
      return (
        <NoticeBar
          message={t("notices.refreshFailed", { time })}
          action={{ label: t("common.retry"), onPress: onRetry }}
        />
      );
    }
    return <SourceFailureNotice failedSourceIds={failedSourceIds} onRetry={onRetry} />;
  }

  return (
    <View className="gap-2 px-4">
      {renderLoadNotice()}
      <LocationNotices onRetry={onRetry} />
    </View>
  );
}
