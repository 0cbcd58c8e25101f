/** Returns the "#RRGGBB" `color` with `opacity`, from 0 to 1, as "#RRGGBBAA". */
export function withAlpha(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}

export const colors = {
  background: "#060A18",
  backgroundRaised: "#111838",
  surface: withAlpha("#202C5C", 0.52),
  surfaceSolid: "#161F45",
  surfaceInset: withAlpha("#040714", 0.5),
  surfacePressed: withAlpha("#9DB4FF", 0.12),
  border: withAlpha("#8CA6FF", 0.18),
  borderStrong: "#5F70AE",
  text: "#F7F9FF",
  textSoft: "#C3CDEC",
  textMuted: "#9AA7CF",
  accent: "#4FDDF5",
  blue: "#7FA4FF",
  violet: "#B79CFF",
  success: "#4BE3AC",
  warning: "#FFCB66",
  danger: "#FF8FA3",
  neutral: "#AAB5D6",
  onBright: "#060A18",
  white: "#FFFFFF",
  black: "#000000",
  scrim: withAlpha("#02040C", 0.72)
};

export const modeColors = {
  bus: "#3FDCA4",
  rail: "#74A9FF",
  brt: "#FFAB5C",
  funicular: "#F7D750",
  lightrail: "#FF8AA8",
  cablecar: "#BFA1FF",
  walk: colors.neutral
};

export const toneColors = {
  info: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
  neutral: colors.neutral
};

export const gradients = {
  background: [colors.background, colors.backgroundRaised],
  primary: ["#7443F0", "#2563EB"]
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 22, pill: 999 };

export const sizes = {
  hairline: 1,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconCircle: 40,
  iconCircleLarge: 64,
  touchTarget: 44,
  control: 54,
  tabBar: 64
};

export const shadows = {
  card: "0 10px 28px rgba(2, 4, 12, 0.28)",
  floating: "0 14px 36px rgba(2, 4, 12, 0.6)",
  primary: "0 8px 24px rgba(76, 83, 238, 0.36)"
};

export const durations = { short: 160, medium: 240 };

// Android cannot select a weight of a font loaded at run time, so each weight is a family.
export const fonts = {
  regular: "Rubik_400Regular",
  medium: "Rubik_500Medium",
  bold: "Rubik_700Bold"
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  tab: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 }
};
