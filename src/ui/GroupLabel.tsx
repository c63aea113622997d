import type { ReactNode } from "react";

import AppText from "./AppText";

type Props = { text: string; className?: string };

export default function GroupLabel({ text, className }: Props): ReactNode {
  return (
    <AppText role="heading" variant="smallLabel" color="foreground-muted" className={className}>
      {text}
    </AppText>
  );
}
