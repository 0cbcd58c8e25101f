import { Fragment } from "react";
import { StyleSheet } from "react-native";
import NativeMapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";

import { colors, modeColors } from "@/design/tokens";

const LINE_WIDTH = 5;
const WALK_LINE_WIDTH = 3;
const STOP_RADIUS_METRES = 14;

const MAP_STYLE = [
  { elementType: "geometry", stylers: [{ color: colors.backgroundRaised }] },
  { elementType: "labels.text.fill", stylers: [{ color: colors.textMuted }] },
  { elementType: "labels.text.stroke", stylers: [{ color: colors.background }] },
  { featureType: "poi", stylers: [{ visibility: "off" }] },
  { featureType: "road", elementType: "geometry.fill", stylers: [{ color: colors.borderStrong }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: colors.background }] }
];

const convertToCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function RideStops({ leg }) {
  const coordinates = leg.path.map(convertToCoordinate);
  const pinColor = modeColors[leg.mode];
  return (
    <>
      {coordinates.slice(1, -1).map((coordinate, index) => (
        <Circle
          key={index}
          center={coordinate}
          radius={STOP_RADIUS_METRES}
          fillColor={colors.white}
          strokeColor={colors.background}
          zIndex={2}
        />
      ))}
      <Marker coordinate={coordinates[0]} title={leg.fromName} pinColor={pinColor} />
      <Marker coordinate={coordinates.at(-1)} title={leg.toName} pinColor={pinColor} />
    </>
  );
}

/**
 * Fills its parent with a Google map of `region` that shows a journey's `legs`, their stops and,
 * when `riderPosition` is known, the rider. `onLoad` is called once the tiles have rendered.
 */
export function MapView({ region, legs, riderPosition, onLoad }) {
  return (
    <NativeMapView
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      customMapStyle={MAP_STYLE}
      showsUserLocation={riderPosition !== null}
      toolbarEnabled={false}
      onMapLoaded={onLoad}
      style={StyleSheet.absoluteFill}
    >
      {legs.map((leg, index) => (
        <Fragment key={index}>
          <Polyline
            coordinates={leg.path.map(convertToCoordinate)}
            strokeColor={modeColors[leg.mode]}
            strokeWidth={leg.mode === "walk" ? WALK_LINE_WIDTH : LINE_WIDTH}
            zIndex={1}
          />
          {leg.mode !== "walk" && <RideStops leg={leg} />}
        </Fragment>
      ))}
    </NativeMapView>
  );
}
