import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Rect, Svg } from "react-native-svg";

import type { GenreCount } from "@/domain/diary/diaryStatistics";
import AppText from "@/ui/AppText";
import Illustration from "@/ui/Illustration";
import { GENRE_STYLES } from "@/ui/theme/genreStyles";

const BAR_HEIGHT = 12;
const GROW_DURATION_MS = 450;

type Props = GenreCount & { maxCount: number };

export default function GenreBar({ genre, count, maxCount }: Props): ReactNode {
  const { t } = useTranslation();
  const scale = useSharedValue(0);
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, { duration: GROW_DURATION_MS }));
  }, [scale]);

  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`genres.${genre}.full`)}: ${t("history.lunchCount", { count })}`}
      className="flex-row items-center gap-3"
    >
      <Illustration name={genre} size={32} />
      <View className="flex-1 gap-1">
        <View className="flex-row justify-between gap-2">
          <AppText variant="label" className="shrink">
            {t(`genres.${genre}.short`)}
          </AppText>
          <AppText variant="label">{count}</AppText>
        </View>
        <View className="overflow-hidden rounded-full bg-surface-muted">
          <Animated.View style={[{ transformOrigin: "left" }, growStyle]}>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect
                width={`${(count / maxCount) * 100}%`}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={GENRE_STYLES[genre].color}
              />
            </Svg>
          </Animated.View>
        </View>
      </View>
    </View>
  );
}
