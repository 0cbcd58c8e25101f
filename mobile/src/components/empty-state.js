import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { CenteredState } from "@/components/centered-state";
import { IconCircle } from "@/components/icon-circle";
import { sizes, spacing, toneColors } from "@/design/tokens";

export function EmptyState({ icon, tone = "info", title, message, actionLabel, onAction }) {
  return (
    <CenteredState>
      {icon && <IconCircle icon={icon} color={toneColors[tone]} size={sizes.iconCircleLarge} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {Boolean(actionLabel) && (
        <Button label={actionLabel} variant="secondary" onPress={onAction} style={styles.action} />
      )}
    </CenteredState>
  );
}

const styles = StyleSheet.create({
  texts: { alignSelf: "stretch", gap: spacing.xs },
  action: { minWidth: "60%" }
});
