import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { SOURCE_IDS } from "@/domain/shop/shop";
import { useLinks } from "@/providers/useLinks";
import AppText from "@/ui/AppText";
import Illustration from "@/ui/Illustration";
import ActionRow from "@/ui/rows/ActionRow";
import RowGroup from "@/ui/rows/RowGroup";
import ScreenContainer from "@/ui/ScreenContainer";
import SourceCredits from "@/ui/shop/SourceCredits";
import TitleBar from "@/ui/TitleBar";

import { CREDITS } from "./credits";

const PRIVACY_TOPICS = ["providers", "map", "diary"] as const;

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { openWebPage } = useLinks();

  return (
    <ScreenContainer>
      <TitleBar title={t("about.title")} />
      <ScrollView contentContainerClassName="gap-5 px-4 pb-6">
        <View className="items-center pt-3">
          <Illustration name="logo" size={84} />
          <AppText variant="heading" className="mt-2">
            {t("appName")}
          </AppText>
          <AppText variant="small" color="foreground-muted">
            {t("about.version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <RowGroup label={t("about.privacySection")}>
          {PRIVACY_TOPICS.map((topic) => (
            <View key={topic} accessible className="gap-0.5 px-3.5 py-3">
              <AppText variant="label">{t(`about.privacy.${topic}.title`)}</AppText>
              <AppText color="foreground-muted">{t(`about.privacy.${topic}.body`)}</AppText>
            </View>
          ))}
        </RowGroup>
        <RowGroup label={t("about.creditsSection")}>
          <View className="p-2">
            <SourceCredits sourceIds={SOURCE_IDS} onOpenUrl={openWebPage} />
          </View>
          {CREDITS.map(({ key, icon, source, url }) => (
            <ActionRow
              key={key}
              icon={icon}
              label={t(`about.credits.${key}`)}
              description={source}
              destination="external"
              onPress={() => openWebPage(url)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </ScreenContainer>
  );
}
