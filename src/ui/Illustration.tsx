import { Image } from "expo-image";
import type { ReactNode } from "react";

const ILLUSTRATIONS = {
  japanese: require("../../assets/illustrations/sushi.png"),
  yakiniku: require("../../assets/illustrations/cut-of-meat.png"),
  ramen: require("../../assets/illustrations/steaming-bowl.png"),
  curry: require("../../assets/illustrations/curry-rice.png"),
  chinese: require("../../assets/illustrations/dumpling.png"),
  italianFrench: require("../../assets/illustrations/spaghetti.png"),
  fastFood: require("../../assets/illustrations/hamburger.png"),
  cafe: require("../../assets/illustrations/shortcake.png"),
  western: require("../../assets/illustrations/fried-shrimp.png"),
  antenna: require("../../assets/illustrations/satellite-antenna.png"),
  bell: require("../../assets/illustrations/bell.png"),
  bento: require("../../assets/illustrations/bento-box.png"),
  bookmark: require("../../assets/illustrations/bookmark.png"),
  castle: require("../../assets/illustrations/japanese-castle.png"),
  chart: require("../../assets/illustrations/bar-chart.png"),
  compass: require("../../assets/illustrations/compass.png"),
  key: require("../../assets/illustrations/key.png"),
  magnifier: require("../../assets/illustrations/magnifying-glass-tilted-left.png"),
  map: require("../../assets/illustrations/world-map.png"),
  pan: require("../../assets/illustrations/cooking.png"),
  pin: require("../../assets/illustrations/round-pushpin.png"),
  plate: require("../../assets/illustrations/fork-and-knife-with-plate.png"),
  logo: require("../../assets/splash-icon.png"),
};

/** Every genre is also the name of its illustration. */
export type IllustrationName = keyof typeof ILLUSTRATIONS;

type Props = { name: IllustrationName; size: number; onLoadEnd?: () => void };

export default function Illustration({ name, size, onLoadEnd }: Props): ReactNode {
  return (
    <Image
      source={ILLUSTRATIONS[name]}
      contentFit="contain"
      style={{ width: size, height: size }}
      onLoadEnd={onLoadEnd}
    />
  );
}
