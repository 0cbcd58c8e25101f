import { useId } from "react";
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from "react-native-svg";

import { BRAND_MARK } from "@/design/brand-mark-geometry";
import { colors, gradients } from "@/design/tokens";

export function BrandMark({ size }) {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={gradients.primary[0]} />
          <Stop offset="1" stopColor={gradients.primary[1]} />
        </LinearGradient>
      </Defs>
      <Rect
        width={BRAND_MARK.size}
        height={BRAND_MARK.size}
        rx={BRAND_MARK.cornerRadius}
        fill={`url(#${gradientId})`}
      />
      <G fill="none" strokeWidth={BRAND_MARK.lineWidth} strokeLinecap="round">
        <Path d={BRAND_MARK.branchesPath} stroke={colors.accent} />
        <Path d={BRAND_MARK.stemPath} stroke={colors.white} />
        <Circle {...BRAND_MARK.interchange} stroke={colors.white} />
      </G>
    </Svg>
  );
}
