import type { ReactNode } from "react";
import { View } from "react-native";

import type { Genre } from "@/domain/shop/genre";

import { GENRE_STYLES } from "../theme/genreStyles";

type Props = { genre: Genre };

export default function GenreDot({ genre }: Props): ReactNode {
  return (
    <View
      className="h-2.5 w-2.5 rounded-full"
      style={{ backgroundColor: GENRE_STYLES[genre].color }}
    />
  );
}
