import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import ActionRow from "@/ui/rows/ActionRow";
import RowGroup from "@/ui/rows/RowGroup";
import ScreenContainer from "@/ui/ScreenContainer";
import TabTitleBar from "@/ui/TabTitleBar";

import BackupSection from "./components/BackupSection";
import DeleteAllDataRow from "./components/DeleteAllDataRow";
import FinderSection from "./components/FinderSection";
import ReminderSection from "./components/ReminderSection";
import SourcesSection from "./components/SourcesSection";

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <ScreenContainer hasBottomInset={false}>
      <TabTitleBar title={t("tabs.settings")} />
      <ScrollView contentContainerClassName="gap-5 px-4 pb-6">
        <ReminderSection />
        <FinderSection />
        <SourcesSection />
        <BackupSection />
        <RowGroup label={t("settings.appSection")}>
          <ActionRow
            icon="information-circle-outline"
            label={t("about.title")}
            destination="screen"
            onPress={() => router.navigate("/about")}
          />
          <DeleteAllDataRow />
        </RowGroup>
      </ScrollView>
    </ScreenContainer>
  );
}
