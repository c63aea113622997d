import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type Genre, GENRES } from "@/domain/shop/genre";
import Chip from "@/ui/Chip";
import GroupLabel from "@/ui/GroupLabel";
import Illustration from "@/ui/Illustration";

type Props = { category: Genre; onChange: (category: Genre) => void };

export default function CategoryField({ category, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-0.5">
      <GroupLabel text={t("record.category")} />
      <View
        role="radiogroup"
        aria-label={t("record.category")}
        className="-mb-1 flex-row flex-wrap gap-x-2"
      >
        {GENRES.map((genre) => (
          <Chip
            key={genre}
            label={t(`genres.${genre}.short`)}
            accessibilityLabel={t(`genres.${genre}.full`)}
            isSelected={genre === category}
            onPress={() => onChange(genre)}
          >
            <Illustration name={genre} size={20} />
          </Chip>
        ))}
      </View>
    </View>
  );
}
