import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useToastStore } from "@/providers/storeHooks";
import { useFailureToast } from "@/providers/useFailureToast";
import AppText from "@/ui/AppText";
import FadeInView from "@/ui/FadeInView";
import TextButton from "@/ui/TextButton";
import { FLOATING_SHADOW } from "@/ui/theme/shadows";

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 8000;
/** Clears both the tab bar and a BottomBar. */
const BOTTOM_OFFSET = 86;

export default function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);
  const reportFailure = useFailureToast("save");

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.undo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, undo } = toast;

  function runUndo(): void {
    hideToast();
    // A failed Undo is offered again, since it may hold the only copy of a deleted record.
    undo?.().catch((error) => reportFailure(error, undo));
  }

  return (
    <FadeInView
      style={{ position: "absolute", left: 16, right: 16, bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <View
        className="min-h-12 flex-row items-center gap-3 rounded-xl bg-inverse px-4"
        style={FLOATING_SHADOW}
      >
        <AppText color="on-inverse" className="flex-1 py-3">
          {message}
        </AppText>
        {undo && (
          <TextButton label={t("common.undo")} color="accent-on-inverse" onPress={runUndo} />
        )}
      </View>
    </FadeInView>
  );
}
