import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Genre } from "@/domain/shop/genre";

import Illustration from "../Illustration";
import { getGenreTint } from "../theme/genreStyles";

const ILLUSTRATION_SCALE = 0.7;
const PHOTO_FADE_MS = 200;

type Props = {
  genre: Genre;
  size: number;
  isCircle?: boolean;
  photoUrl?: string | null;
  onLoadEnd?: () => void;
};

/** The genre's illustration on its tint. A photo covers both once it has loaded. */
export default function GenreTile({
  genre,
  size,
  isCircle = false,
  photoUrl,
  onLoadEnd,
}: Props): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${isCircle ? "rounded-full" : "rounded-[14px]"}`}
      style={{ width: size, height: size, ...getGenreTint(genre) }}
    >
      <Illustration name={genre} size={size * ILLUSTRATION_SCALE} onLoadEnd={onLoadEnd} />
      {photoUrl ? (
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          // A disk cache would keep the provider's photos beyond the 24 hours that its terms allow.
          cachePolicy="memory"
          transition={PHOTO_FADE_MS}
          style={{ position: "absolute", width: size, height: size }}
        />
      ) : null}
    </View>
  );
}
