import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Genre } from "@/domain/shop/genre";
import GenreTile from "@/ui/shop/GenreTile";

const CANVAS_WIDTH = 342;
const CANVAS_HEIGHT = 302;
const MIN_SCALE = 0.4;
/** The space that the screen's margins, and the text and button below the collage, take. */
const RESERVED_WIDTH = 48;
const RESERVED_HEIGHT = 500;

const CIRCLES: { genre: Genre; left: number; top: number; size: number }[] = [
  { genre: "ramen", left: 96, top: 76, size: 150 },
  { genre: "western", left: 142, top: 0, size: 58 },
  { genre: "japanese", left: 258, top: 22, size: 84 },
  { genre: "chinese", left: 262, top: 176, size: 76 },
  { genre: "cafe", left: 144, top: 244, size: 58 },
  { genre: "italianFrench", left: 12, top: 182, size: 76 },
  { genre: "curry", left: 0, top: 36, size: 84 },
];

export default function GenreCollage(): ReactNode {
  const { width, height } = useWindowDimensions();
  const fittingScale = Math.min(
    (width - RESERVED_WIDTH) / CANVAS_WIDTH,
    (height - RESERVED_HEIGHT) / CANVAS_HEIGHT,
  );
  const scale = Math.max(fittingScale, MIN_SCALE);

  return (
    <View
      className="self-center"
      style={{ width: CANVAS_WIDTH * scale, height: CANVAS_HEIGHT * scale }}
    >
      {CIRCLES.map(({ genre, left, top, size }) => (
        <View key={genre} className="absolute" style={{ left: left * scale, top: top * scale }}>
          <GenreTile genre={genre} size={size * scale} isCircle />
        </View>
      ))}
    </View>
  );
}
