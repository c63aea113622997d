import { usePreventRemove } from "expo-router";
import { useState } from "react";

type DiscardGuard = {
  isConfirming: boolean;
  /** True from the moment the screen starts to close. */
  isLeaving: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Runs `navigate` without asking. */
  leaveScreen: (navigate: () => void) => void;
};

/** Holds back the close button, the back button and the dismiss gesture while there are changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, setBlockedNavigation);

  function leaveScreen(navigate: () => void): void {
    setIsLeaving(true);
    disablePrevention();
    navigate();
  }

  function discardChanges(): void {
    setBlockedNavigation(null);
    if (blockedNavigation) leaveScreen(blockedNavigation.repeat);
  }

  return {
    isConfirming: blockedNavigation !== null,
    isLeaving,
    discardChanges,
    keepEditing: () => setBlockedNavigation(null),
    leaveScreen,
  };
}
