import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SourceId } from "@/domain/shop/shop";

import NoticeBar from "../NoticeBar";

type Props = { failedSourceIds: SourceId[]; onRetry: () => void };

export default function SourceFailureNotice({ failedSourceIds, onRetry }: Props): ReactNode {
  const { t } = useTranslation();

  return failedSourceIds.map((sourceId) => (
    <NoticeBar
      key={sourceId}
      message={t("notices.sourceFailed", { source: t(`sources.${sourceId}`) })}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  ));
}
