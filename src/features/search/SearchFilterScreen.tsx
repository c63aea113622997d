import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { CONDITIONS, EMPTY_FILTER } from "@/domain/shop/searchFilter";
import { toggleItem } from "@/lib/arrays";
import { useConnectivityStore, useSearchStore } from "@/providers/storeHooks";
import BottomBar from "@/ui/BottomBar";
import Button from "@/ui/Button";
import NoticeBar from "@/ui/NoticeBar";
import RowGroup from "@/ui/rows/RowGroup";
import SwitchRow from "@/ui/rows/SwitchRow";
import ScreenContainer from "@/ui/ScreenContainer";
import SectionHeading from "@/ui/SectionHeading";
import TextButton from "@/ui/TextButton";
import { CONDITION_ICONS } from "@/ui/theme/conditionIcons";
import TitleBar from "@/ui/TitleBar";

import GenreGrid from "./components/GenreGrid";
import { useSearchFilter } from "./hooks/useSearchFilter";

export default function SearchFilterScreen(): ReactNode {
  const { t } = useTranslation();
  const { filter, findMissingSource } = useSearchFilter();
  const setFilter = useSearchStore((state) => state.setFilter);
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const { genres, conditions } = filter;

  return (
    <ScreenContainer hasBottomInset={false}>
      <TitleBar title={t("search.title")} />
      <ScrollView contentContainerClassName="gap-2 px-4 pb-4">
        {isOffline && <NoticeBar icon="cloud-offline-outline" message={t("search.offline")} />}
        <View>
          <SectionHeading title={t("search.genre")}>
            {genres.length + conditions.length > 0 && (
              <TextButton label={t("common.clear")} onPress={() => setFilter(EMPTY_FILTER)} />
            )}
          </SectionHeading>
          <GenreGrid
            selectedGenres={genres}
            onToggle={(genre) => setFilter({ genres: toggleItem(genres, genre), conditions })}
          />
        </View>
        <View>
          <SectionHeading title={t("search.conditions")} />
          <RowGroup>
            {CONDITIONS.map((condition) => {
              const missingSourceId = findMissingSource(condition);
              return (
                <SwitchRow
                  key={condition}
                  icon={CONDITION_ICONS[condition]}
                  label={t(`conditions.${condition}.full`)}
                  description={
                    missingSourceId &&
                    t("search.needsSource", { source: t(`sources.${missingSourceId}`) })
                  }
                  isOn={conditions.includes(condition)}
                  isDisabled={missingSourceId !== undefined}
                  onChange={() =>
                    setFilter({ genres, conditions: toggleItem(conditions, condition) })
                  }
                />
              );
            })}
          </RowGroup>
        </View>
      </ScrollView>
      <BottomBar>
        <Button
          icon="search"
          label={t("search.submit")}
          onPress={() => router.navigate("/search/results")}
        />
      </BottomBar>
    </ScreenContainer>
  );
}
