import type { Genre } from "@/domain/shop/genre";

/** The emoji is for map pins, which cannot hold an image. */
export const GENRE_STYLES: Record<Genre, { color: string; emoji: string }> = {
  japanese: { color: "#16A34A", emoji: "🍣" },
  yakiniku: { color: "#E11D48", emoji: "🥩" },
  ramen: { color: "#EA580C", emoji: "🍜" },
  curry: { color: "#D9A400", emoji: "🍛" },
  chinese: { color: "#C026D3", emoji: "🥟" },
  italianFrench: { color: "#0D9488", emoji: "🍝" },
  fastFood: { color: "#65A30D", emoji: "🍔" },
  cafe: { color: "#7C3AED", emoji: "🍰" },
  western: { color: "#2563EB", emoji: "🍤" },
};

/** The genre's colour at 13% opacity. */
export function getGenreTint(genre: Genre): { backgroundColor: string } {
  return { backgroundColor: `${GENRE_STYLES[genre].color}21` };
}
