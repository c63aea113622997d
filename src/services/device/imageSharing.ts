import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { prepareShareFile } from "./shareDirectory";
import type { ImageSharing } from "../services";

export function createImageSharing(): ImageSharing {
  // expo-sharing cannot send text, and React Native's Share drops the image on Android.
  const isIos = Platform.OS === "ios";

  return {
    canSendText: isIos,

    async shareView(viewRef, text) {
      const capture = await captureRef(viewRef, { format: "png", result: "tmpfile" });
      const image = prepareShareFile(`hirudoki-${Date.now()}.png`);
      try {
        // view-shot returns a bare path on iOS and a file URI on Android.
        await new File(isIos ? `file://${capture}` : capture).copy(image);
      } finally {
        releaseCapture(capture);
      }

      if (isIos) await Share.share({ message: text, url: image.uri });
      else await shareAsync(image.uri, { mimeType: "image/png" });
    },
  };
}
