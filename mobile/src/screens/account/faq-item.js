import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { DirectionalIcon } from "@/components/directional-icon";
import { ListRow } from "@/components/list-row";
import { spacing } from "@/design/tokens";

export function FaqItem({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        aria-expanded={isExpanded}
        title={question}
        hasChevron={false}
        trailing={<DirectionalIcon icon={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText color="textSoft" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }
});
