import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "@/providers/appContext";
import { usePermissionStore, useSettingsStore } from "@/providers/storeHooks";
import { useFailureToast } from "@/providers/useFailureToast";
import { useLinks } from "@/providers/useLinks";
import ActionRow from "@/ui/rows/ActionRow";
import RowGroup from "@/ui/rows/RowGroup";
import SwitchRow from "@/ui/rows/SwitchRow";

export default function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { openAppSettings } = useLinks();
  const { updateReminder, requestExactAlarms } = useActions();
  const { reminderOn, reminderWeekdaysOnly } = useSettingsStore((state) => state.settings);
  const permissionStatus = usePermissionStore((state) => state.notifications);
  const needsExactAlarms = usePermissionStore((state) => state.needsExactAlarms);
  const reportFailure = useFailureToast("reminder");
  // After one refusal Android can still prompt, so the status is "undetermined" and not "denied".
  const isBlocked = permissionStatus !== "granted";
  const isActive = reminderOn && !isBlocked;

  return (
    <RowGroup label={t("settings.reminderSection")}>
      <SwitchRow
        icon={isBlocked ? "notifications-off-outline" : "notifications-outline"}
        label={t("settings.reminder")}
        description={t(isBlocked ? "settings.reminderDisabled" : "settings.reminderPreview")}
        isOn={isActive}
        isDisabled={permissionStatus === "denied"}
        onChange={(isOn) => updateReminder({ reminderOn: isOn }).catch(reportFailure)}
      />
      {isBlocked && (
        <ActionRow
          icon="settings-outline"
          label={t("common.openSettings")}
          destination="external"
          onPress={openAppSettings}
        />
      )}
      <SwitchRow
        icon="calendar-outline"
        label={t("settings.weekdaysOnly")}
        isOn={reminderWeekdaysOnly}
        isDisabled={!isActive}
        onChange={(isOn) => updateReminder({ reminderWeekdaysOnly: isOn }).catch(reportFailure)}
      />
      {isActive && needsExactAlarms && (
        <ActionRow
          icon="alarm-outline"
          label={t("settings.exactAlarms")}
          description={t("settings.exactAlarmsReason")}
          destination="external"
          onPress={() => requestExactAlarms().catch(reportFailure)}
        />
      )}
    </RowGroup>
  );
}
