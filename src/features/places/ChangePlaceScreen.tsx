import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Place } from "@/domain/geo/place";
import { goBack } from "@/lib/navigation";
import { useOriginStore } from "@/providers/storeHooks";
import AppText from "@/ui/AppText";
import GroupLabel from "@/ui/GroupLabel";
import IconCircle from "@/ui/IconCircle";
import KeyboardAvoidingContainer from "@/ui/KeyboardAvoidingContainer";
import RowList from "@/ui/RowList";
import ScreenContainer from "@/ui/ScreenContainer";
import SearchField from "@/ui/SearchField";
import StateView from "@/ui/StateView";
import TitleBar from "@/ui/TitleBar";

import PlaceRow from "./components/PlaceRow";
import { usePlaceSuggestions } from "./hooks/usePlaceSuggestions";

export default function ChangePlaceScreen(): ReactNode {
  const { t } = useTranslation();
  const recentPlaces = useOriginStore((state) => state.recentPlaces);
  const selectPlace = useOriginStore((state) => state.selectPlace);
  const selectCurrentLocation = useOriginStore((state) => state.selectCurrentLocation);
  const [text, setText] = useState("");
  const suggestions = usePlaceSuggestions(text);
  const listRef = useRef<FlashListRef<Place>>(null);

  function changeText(newText: string): void {
    setText(newText);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function choosePlace(place: Place): void {
    selectPlace(place);
    goBack();
  }

  function chooseCurrentLocation(): void {
    selectCurrentLocation();
    goBack();
  }

  function renderPlaces(places: Place[]): ReactNode {
    return (
      <RowList
        ref={listRef}
        data={places}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => <PlaceRow place={item} onPress={choosePlace} />}
      />
    );
  }

  function renderContent(): ReactNode {
    switch (suggestions.kind) {
      case "found":
        return renderPlaces(suggestions.places);
      case "noMatch":
        return (
          <StateView
            illustration="magnifier"
            title={t("places.noMatchTitle")}
            message={t("places.noMatchMessage")}
          />
        );
      case "failed":
        return (
          <StateView
            illustration="antenna"
            title={t("places.failedTitle")}
            message={t("places.failedMessage")}
            primaryAction={{
              label: t("places.useCurrentLocation"),
              onPress: chooseCurrentLocation,
            }}
          />
        );
      case "idle":
        return (
          <>
            <Pressable
              role="button"
              aria-label={t("places.useCurrentLocation")}
              onPress={chooseCurrentLocation}
              className="flex-row items-center gap-3 px-4 py-2.5 active:bg-surface-muted"
            >
              <IconCircle icon="navigate" />
              <AppText variant="rowTitle" color="accent" className="flex-1">
                {t("places.useCurrentLocation")}
              </AppText>
            </Pressable>
            {recentPlaces.length > 0 ? (
              <>
                <GroupLabel text={t("places.recent")} className="px-4 pb-1 pt-3" />
                {renderPlaces(recentPlaces)}
              </>
            ) : (
              <StateView
                illustration="castle"
                title={t("places.hintTitle")}
                message={t("places.hintMessage")}
              />
            )}
          </>
        );
    }
  }

  return (
    <KeyboardAvoidingContainer>
      <ScreenContainer>
        <TitleBar title={t("origin.change")} isModal />
        <View className="px-4 pb-2 pt-1">
          <SearchField
            placeholder={t("places.placeholder")}
            text={text}
            onChangeText={changeText}
            autoFocus
          />
        </View>
        {renderContent()}
      </ScreenContainer>
    </KeyboardAvoidingContainer>
  );
}
