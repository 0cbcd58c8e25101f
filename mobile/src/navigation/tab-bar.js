import { BlurView } from "expo-blur";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import { colors, radii, shadows, sizes, spacing, withAlpha } from "@/design/tokens";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";

const FADE_COLORS = [withAlpha(colors.background, 0), withAlpha(colors.background, 0.92)];
const FADE_LOCATIONS = [0, 0.6];

function Tab({ options, isSelected, onPress }) {
  const colorName = isSelected ? "accent" : "textMuted";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      {options.tabBarIcon({ color: colors[colorName], size: sizes.icon })}
      <AppText variant="tab" color={colorName} numberOfLines={1}>
        {options.title}
      </AppText>
    </Touchable>
  );
}

/** The floating tab bar. It takes the props that the Tabs navigator passes to `tabBar`. */
export function TabBar({ state, descriptors, navigation }) {
  const bottom = useBottomClearance();
  const fadeHeight = useBottomClearance({ isTab: true });

  function selectTab(route) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <>
      <LinearGradient
        colors={FADE_COLORS}
        locations={FADE_LOCATIONS}
        style={[styles.fade, { height: fadeHeight }]}
      />
      <View style={[styles.container, { bottom }]}>
        <BlurView role="tablist" tint="dark" intensity={40} style={styles.blur}>
          <View style={styles.tabs}>
            {state.routes.map((route, index) => (
              <Tab
                key={route.key}
                options={descriptors[route.key].options}
                isSelected={index === state.index}
                onPress={() => selectTab(route)}
              />
            ))}
          </View>
        </BlurView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Separates the bar from the cards that scroll under it.
  fade: { position: "absolute", start: 0, end: 0, bottom: 0, pointerEvents: "none" },
  container: {
    position: "absolute",
    start: spacing.lg,
    end: spacing.lg,
    borderRadius: radii.xl,
    boxShadow: shadows.floating
  },
  blur: { overflow: "hidden", borderRadius: radii.xl },
  tabs: {
    height: sizes.tabBar,
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    // Nearly opaque, because Android does not blur what is behind it.
    backgroundColor: withAlpha(colors.surfaceSolid, 0.92)
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.xl - spacing.xs
  },
  selectedTab: { backgroundColor: withAlpha(colors.accent, 0.12) }
});
