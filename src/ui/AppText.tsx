import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorToken } from "./theme/colors";

/** Large type is already legible, so it grows less than body text with the system text size. */
const VARIANTS = {
  display: { className: "text-[34px] leading-[40px] font-extrabold", maxScale: 1.3 },
  screenTitle: { className: "text-[28px] leading-[36px] font-extrabold", maxScale: 1.3 },
  shopTitle: { className: "text-[25px] leading-[33px] font-extrabold", maxScale: 1.5 },
  heading: { className: "text-[21px] leading-[28px] font-extrabold", maxScale: 1.5 },
  section: { className: "text-[18px] leading-[24px] font-extrabold", maxScale: 2 },
  rowTitle: { className: "text-[16px] leading-[22px] font-bold", maxScale: 2 },
  label: { className: "text-[15px] leading-[21px] font-semibold", maxScale: 2 },
  body: { className: "text-[15px] leading-[22px] font-normal", maxScale: 2 },
  smallLabel: { className: "text-[13px] leading-[18px] font-semibold", maxScale: 2 },
  small: { className: "text-[13px] leading-[18px] font-normal", maxScale: 2 },
  caption: { className: "text-[11px] leading-[16px] font-semibold", maxScale: 1.3 },
};

type Props = TextProps & { variant?: keyof typeof VARIANTS; color?: ColorToken };

export default function AppText({
  variant = "body",
  color = "foreground",
  className = "",
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      className={`font-sans text-${color} ${VARIANTS[variant].className} ${className}`}
      {...textProps}
    />
  );
}
