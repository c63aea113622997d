import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import AppText from "./AppText";
import type { ButtonAction } from "./Button";
import Icon, { type IconName } from "./Icon";
import TextButton from "./TextButton";

type Props = { icon?: IconName; message: string; detail?: string; action?: ButtonAction };

export default function NoticeBar({
  icon = "alert-circle-outline",
  message,
  detail,
  action,
}: Props): ReactNode {
  useAnnouncement(message);

  return (
    <View className="flex-row items-center gap-2.5 rounded-xl bg-warning-soft px-3">
      <Icon name={icon} size={18} color="on-warning-soft" />
      <View className="flex-1 py-2.5">
        <AppText variant="smallLabel" color="on-warning-soft">
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" color="on-warning-soft">
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <View className="max-w-[40%]">
          <TextButton label={action.label} onPress={action.onPress} color="on-accent-soft" />
        </View>
      )}
    </View>
  );
}
