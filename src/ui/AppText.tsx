import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorToken } from "./theme/colors";

const VARIANT_CLASS_NAMES = {
  display: "font-extrabold text-[34px] leading-[42px] narrow:text-[28px] narrow:leading-[36px]",
  screenTitle: "font-extrabold text-[28px] leading-[36px]",
  shopTitle: "font-extrabold text-[25px] leading-[33px] narrow:text-[22px] narrow:leading-[30px]",
  heading: "font-extrabold text-[21px] leading-[28px] narrow:text-[18px] narrow:leading-[26px]",
  section: "font-extrabold text-[18px] leading-[24px] narrow:text-[17px]",
  rowTitle: "font-bold text-[16px] leading-[22px] narrow:text-[15px]",
  label: "font-semibold text-[15px] leading-[21px] narrow:text-[14px]",
  body: "font-normal text-[15px] leading-[22px] narrow:text-[14px]",
  smallLabel: "font-semibold text-[13px] leading-[18px] narrow:text-[12px]",
  small: "font-normal text-[13px] leading-[18px] narrow:text-[12px]",
  caption: "font-semibold text-[11px] leading-[16px] narrow:text-[10px]",
};

type Variant = keyof typeof VARIANT_CLASS_NAMES;

const DEFAULT_MAX_FONT_SCALE = 2;

/** Titles are already large, and captions share the screen with the map, so both grow less. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  display: 1.3,
  screenTitle: 1.4,
  shopTitle: 1.6,
  heading: 1.5,
  section: 1.7,
  caption: 1.3,
};

type Props = TextProps & { variant?: Variant; color?: ColorToken };

export default function AppText({
  variant = "body",
  color = "foreground",
  className = "",
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      className={`font-sans text-${color} ${VARIANT_CLASS_NAMES[variant]} ${className}`}
      {...textProps}
    />
  );
}
