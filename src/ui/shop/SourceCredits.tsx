import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { SOURCE_IDS, type SourceId } from "@/domain/shop/shop";

import AppText from "../AppText";

/** Hot Pepper's terms prescribe its text and link, so the credits are not translated. */
const CREDITS: Record<SourceId, { text: string; url: string }> = {
  A: {
    text: "Powered by ホットペッパーグルメ Webサービス\n【画像提供：ホットペッパー グルメ】",
    url: "http://webservice.recruit.co.jp/",
  },
  B: { text: "Supported by\n楽天ぐるなび", url: "https://www.gnavi.co.jp/" },
};

type Props = { sourceIds: readonly SourceId[]; onOpenUrl: (url: string) => void };

export default function SourceCredits({ sourceIds, onOpenUrl }: Props): ReactNode {
  const credits = SOURCE_IDS.filter((sourceId) => sourceIds.includes(sourceId)).map(
    (sourceId) => CREDITS[sourceId],
  );

  return (
    <View className="flex-row flex-wrap justify-center gap-x-3">
      {credits.map(({ text, url }) => (
        <Pressable
          key={url}
          role="link"
          onPress={() => onOpenUrl(url)}
          className="min-h-11 max-w-full justify-center active:opacity-60"
        >
          <AppText variant="caption" color="foreground-muted" className="text-center">
            {text}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
