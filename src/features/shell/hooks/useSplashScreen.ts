import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

export function useSplashScreen({ isVisible }: { isVisible: boolean }): void {
  useEffect(() => {
    if (!isVisible) SplashScreen.hide();
  }, [isVisible]);
}
