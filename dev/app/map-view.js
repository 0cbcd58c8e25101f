import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, G, Polyline, Svg } from "react-native-svg";

import { colors, modeColors, withAlpha } from "@/design/tokens";

/** Returns a function from { lat, lon } to the { cx, cy } that fits `region` into the view. */
function createProjection(region, { width, height }) {
  const longitudeScale = Math.cos((region.latitude * Math.PI) / 180);
  const pixelsPerDegree = Math.min(
    width / (region.longitudeDelta * longitudeScale),
    height / region.latitudeDelta
  );
  return ({ lat, lon }) => ({
    cx: width / 2 + (lon - region.longitude) * longitudeScale * pixelsPerDegree,
    cy: height / 2 - (lat - region.latitude) * pixelsPerDegree
  });
}

function LegDrawing({ mode, points }) {
  const color = modeColors[mode];
  return (
    <G testID="map-leg">
      <Polyline
        points={points.map(({ cx, cy }) => `${cx},${cy}`).join(" ")}
        fill="none"
        stroke={color}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={mode === "walk" ? "0 9" : undefined}
      />
      {points.slice(1, -1).map((point, index) => (
        <Circle key={index} {...point} r={1.75} fill={colors.background} />
      ))}
      {[points[0], points.at(-1)].map((point, index) => (
        <Circle key={index} {...point} r={6} fill={colors.white} stroke={color} strokeWidth={3} />
      ))}
    </G>
  );
}

/** The browser's map: a drawing of the legs, their stops and the rider, with no tiles. */
export function MapView({ region, legs, riderPosition, onLoad }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const projectPoint = createProjection(region, size);
  useEffect(() => onLoad(), [onLoad]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Svg width={size.width} height={size.height}>
        {legs.map((leg, index) => (
          <LegDrawing key={index} mode={leg.mode} points={leg.path.map(projectPoint)} />
        ))}
        {riderPosition && (
          <Circle
            testID="map-rider"
            {...projectPoint(riderPosition)}
            r={6}
            fill={colors.accent}
            stroke={withAlpha(colors.accent, 0.3)}
            strokeWidth={12}
          />
        )}
      </Svg>
    </View>
  );
}
