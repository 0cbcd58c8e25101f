import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle, G, Path, Svg } from "react-native-svg";

import { AppText } from "@/components/app-text";
import { BrandMark } from "@/components/brand-mark";
import { colors, modeColors, spacing } from "@/design/tokens";

const MARK_SIZE = 96;
const MAX_TAGLINE_WIDTH = 260;
const MAP_WIDTH = 600;
const MAP_HEIGHT = 176;

// Coordinates are relative to the centre of the mark, where all three lines meet.
const MAP_LINES = [
  {
    mode: "rail",
    path: "M-300 -76H-146Q-134 -76 -126 -68L-84 -26Q-76 -18 -64 -18H84Q96 -18 104 -26L124 -46Q132 -54 144 -54H300",
    stops: [
      [-168, -76],
      [156, -54]
    ]
  },
  {
    mode: "bus",
    path: "M-300 0H300",
    stops: [
      [-132, 0],
      [128, 0]
    ]
  },
  {
    mode: "brt",
    path: "M-300 54H-144Q-132 54 -124 46L-104 26Q-96 18 -84 18H64Q76 18 84 26L126 68Q134 76 146 76H300",
    stops: [
      [-156, 54],
      [105, 47]
    ]
  }
];

function MapLine({ mode, path, stops }) {
  return (
    <G stroke={modeColors[mode]}>
      <Path d={path} fill="none" strokeWidth={5} />
      {stops.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={7} strokeWidth={4} fill={colors.background} />
      ))}
    </G>
  );
}

export function WelcomeHero() {
  const { t } = useTranslation("onboarding");
  const viewBox = `${-MAP_WIDTH / 2} ${-MAP_HEIGHT / 2} ${MAP_WIDTH} ${MAP_HEIGHT}`;
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.map}>
        <Svg
          width="100%"
          height={MAP_HEIGHT}
          viewBox={viewBox}
          preserveAspectRatio="xMidYMid slice"
        >
          {MAP_LINES.map((line) => (
            <MapLine key={line.mode} {...line} />
          ))}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.mark]}>
          <BrandMark size={MARK_SIZE} />
        </View>
      </View>
      <AppText role="heading" variant="display" isCentered>
        {t("common:appName")}
      </AppText>
      <AppText color="textSoft" isCentered style={styles.tagline}>
        {t("welcome.tagline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center" },
  map: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  mark: { alignItems: "center", justifyContent: "center" },
  tagline: { maxWidth: MAX_TAGLINE_WIDTH, alignSelf: "center", marginTop: spacing.sm }
});
