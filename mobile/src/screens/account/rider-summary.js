import { isolateText } from "@kavli/rules/languages";
import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { IconCircle } from "@/components/icon-circle";
import { colors, sizes, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { ProfileStatusPill } from "@/screens/account/profile-status";

export function RiderSummary({ user }) {
  const { formatPhone } = useFormat();
  return (
    <Card style={styles.card}>
      <IconCircle icon={UserRound} color={colors.violet} size={sizes.control} />
      <View style={styles.details}>
        <AppText variant="heading">{isolateText(`${user.firstName} ${user.lastName}`)}</AppText>
        <AppText color="textSoft">{formatPhone(user.phone)}</AppText>
        <ProfileStatusPill user={user} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  details: { flex: 1, gap: spacing.xs }
});
