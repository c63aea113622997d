import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DraftError } from "@/domain/diary/recordDraft";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import AppText from "@/ui/AppText";

type Props = { error: DraftError; className?: string };

export default function FieldError({ error, className }: Props): ReactNode {
  const { t } = useTranslation();
  const message = t(`record.errors.${error.kind}`, error);
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="smallLabel" color="on-accent-soft" className={className}>
      {message}
    </AppText>
  );
}
