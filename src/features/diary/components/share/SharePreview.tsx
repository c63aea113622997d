import type { TFunction } from "i18next";
import { type ComponentRef, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { type LunchRecord, MAX_RATING } from "@/domain/diary/lunchRecord";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { formatYen } from "@/i18n/formatNumbers";
import { logError } from "@/lib/logError";
import { useServices } from "@/providers/appContext";
import AppText from "@/ui/AppText";
import BottomBar from "@/ui/BottomBar";
import Button from "@/ui/Button";
import NoticeBar from "@/ui/NoticeBar";
import ScreenContainer from "@/ui/ScreenContainer";
import TitleBar from "@/ui/TitleBar";

import ShareCard from "./ShareCard";

type Props = { record: LunchRecord };

function formatShareText(t: TFunction, { menu, shopName, rating, price }: LunchRecord): string {
  const stars = "★".repeat(rating).padEnd(MAX_RATING, "☆");
  const text = `${t("share.text", { menu, shopName })} ${stars}`;
  return price === null ? text : `${text} ${formatYen(price)}`;
}

export default function SharePreview({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const { imageSharing } = useServices();
  const capturedViewRef = useRef<ComponentRef<typeof View>>(null);
  const [isCardLoaded, setIsCardLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const shareText = formatShareText(t, record);

  function shareCard(): Promise<void> {
    setHasFailed(false);
    return imageSharing.shareView(capturedViewRef, shareText);
  }

  function reportFailure(error: unknown): void {
    logError("Sharing the lunch card failed", error);
    setHasFailed(true);
  }

  const { isRunning, startTask } = useExclusiveTask(shareCard, reportFailure);
  const caption = (
    <AppText variant="small" color="foreground-muted" className="px-6 pb-4 text-center">
      {shareText}
    </AppText>
  );

  return (
    <ScreenContainer hasBottomInset={false}>
      <TitleBar title={t("share.title")} isModal />
      <ScrollView contentContainerClassName="grow justify-center">
        {/* view-shot needs a native view of its own, with an opaque background. */}
        <View
          ref={capturedViewRef}
          testID="share-image"
          collapsable={false}
          className="bg-background"
        >
          <ShareCard record={record} onLoadEnd={() => setIsCardLoaded(true)} />
          {!imageSharing.canSendText && caption}
        </View>
        {imageSharing.canSendText && caption}
      </ScrollView>
      <BottomBar>
        {hasFailed && <NoticeBar message={t("share.failed")} />}
        <Button
          icon="share-outline"
          label={t("share.submit")}
          isBusy={isRunning || !isCardLoaded}
          onPress={startTask}
        />
      </BottomBar>
    </ScreenContainer>
  );
}
