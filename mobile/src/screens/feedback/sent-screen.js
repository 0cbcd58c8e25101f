import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/screen";
import { goBack } from "@/navigation/go-back";

/** Replaces a form once the server has stored it. */
export function SentScreen({ title, message }) {
  const { t } = useTranslation();
  return (
    <Screen hasBack={false} footer={<Button label={t("actions.done")} onPress={goBack} />}>
      <EmptyState icon={Check} tone="success" title={title} message={message} />
    </Screen>
  );
}
