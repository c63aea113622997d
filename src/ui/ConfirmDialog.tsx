import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "./AppText";
import Button, { type ButtonAction } from "./Button";
import Dialog from "./Dialog";
import type { IconName } from "./Icon";
import IconCircle from "./IconCircle";

type Props = {
  icon: IconName;
  tone?: "accent" | "success";
  title: string;
  message: string;
  /** Omitted if the dialog only reports an outcome. */
  confirmAction?: ButtonAction;
  dismissLabel: string;
  onDismiss: () => void;
};

export default function ConfirmDialog({
  icon,
  tone,
  title,
  message,
  confirmAction,
  dismissLabel,
  onDismiss,
}: Props): ReactNode {
  return (
    <Dialog onDismiss={onDismiss}>
      <View className="items-center gap-2 px-6 pt-6">
        <IconCircle icon={icon} tone={tone} size={56} />
        <AppText role="heading" variant="section" className="mt-1 text-center">
          {title}
        </AppText>
        <AppText color="foreground-muted" className="text-center">
          {message}
        </AppText>
      </View>
      <View className="gap-2.5 p-6">
        {confirmAction && <Button {...confirmAction} />}
        <Button variant="secondary" label={dismissLabel} onPress={onDismiss} />
      </View>
    </Dialog>
  );
}
