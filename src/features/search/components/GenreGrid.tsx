import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { type Genre, GENRES } from "@/domain/shop/genre";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { splitIntoChunks } from "@/lib/arrays";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import Illustration from "@/ui/Illustration";
import { getGenreTint } from "@/ui/theme/genreStyles";

type Props = { selectedGenres: Genre[]; onToggle: (genre: Genre) => void };

type CellProps = { genre: Genre; isSelected: boolean; onToggle: (genre: Genre) => void };

function GenreCell({ genre, isSelected, onToggle }: CellProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t(`genres.${genre}.full`)}
      onPress={() => onToggle(genre)}
      className={`flex-1 overflow-hidden rounded-2xl bg-surface active:opacity-60 ${isSelected ? "border-2 border-inverse" : "border border-border p-px"}`}
    >
      <View
        className="grow items-center justify-center gap-1 py-2.5"
        style={isSelected && getGenreTint(genre)}
      >
        <Illustration name={genre} size={42} />
        <AppText variant="smallLabel" className="text-center">
          {t(`genres.${genre}.short`)}
        </AppText>
      </View>
      {isSelected && (
        <View className="absolute right-1.5 top-1.5">
          <Icon name="checkmark-circle" size={18} color="inverse" />
        </View>
      )}
    </Pressable>
  );
}

export default function GenreGrid({ selectedGenres, onToggle }: Props): ReactNode {
  const columnCount = useHasLargeText() ? 2 : 3;

  return (
    <View className="gap-2">
      {splitIntoChunks([...GENRES], columnCount).map((rowGenres) => (
        <View key={rowGenres[0]} className="flex-row gap-2">
          {rowGenres.map((genre) => (
            <GenreCell
              key={genre}
              genre={genre}
              isSelected={selectedGenres.includes(genre)}
              onToggle={onToggle}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
