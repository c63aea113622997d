import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Genre } from "@/domain/shop/genre";

import GenreDot from "./GenreDot";
import Badge from "../Badge";
import { getGenreTint } from "../theme/genreStyles";

type Props = { genre: Genre; labelLength: "short" | "full" };

export default function GenreBadge({ genre, labelLength }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Badge
      label={t(`genres.${genre}.${labelLength}`)}
      backgroundColor={getGenreTint(genre).backgroundColor}
    >
      <GenreDot genre={genre} />
    </Badge>
  );
}
