import type { Genre } from "@/domain/shop/genre";

export type GenreRow = {
  genre: Genre;
  /** True for a code that names a kind of venue, such as izakaya or bar, and not a cuisine. */
  isGeneric?: boolean;
};

/** Among a shop's codes, the first specific cuisine wins. With no mapped code it is Japanese. */
export function selectGenre(rows: (GenreRow | undefined)[]): Genre {
  const mappedRows = rows.filter((row) => row !== undefined);
  const selectedRow = mappedRows.find((row) => !row.isGeneric) ?? mappedRows[0];
  return selectedRow?.genre ?? "japanese";
}
