import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { ReactNativeModal } from "react-native-modal";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { IconCircle } from "@/components/icon-circle";
import { SheetSurface } from "@/components/sheet-surface";
import { colors, durations, sizes, spacing, toneColors } from "@/design/tokens";
import { useNarrowWindow } from "@/design/use-narrow-window";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useReducedMotion } from "@/hooks/use-reduced-motion";

// react-native-modal replaces a duration of 0 with its default.
const REDUCED_MOTION_DURATION_MS = 1;

/** A bottom sheet. `onClose` asks to close it, and `onHidden` runs once it has left the screen. */
export function Sheet({
  isVisible,
  onClose,
  onHidden,
  title,
  message,
  icon,
  tone = "info",
  children
}) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomClearance();
  const durationMs = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : durations.medium;
  const isNarrow = useNarrowWindow();
  // The Close button is the accessible equivalent of pressing the backdrop.
  const backdrop = (
    <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
  );
  const header = (
    <View style={styles.header}>
      {icon && !isNarrow && (
        <IconCircle icon={icon} color={toneColors[tone]} size={sizes.touchTarget} />
      )}
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon={X} label={t("actions.close")} onPress={onClose} />
    </View>
  );
  return (
    <ReactNativeModal
      aria-label={title}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      customBackdrop={backdrop}
      backdropOpacity={1}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      style={[styles.modal, { paddingTop: insets.top + spacing.xl }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <SheetSurface header={header} onClose={onClose}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {Boolean(message) && (
              <AppText color="textSoft" style={styles.message}>
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
        </SheetSurface>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: "flex-end", margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  keyboardArea: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  message: { marginBottom: spacing.sm }
});
