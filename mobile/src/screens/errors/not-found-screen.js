import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/screen";
import { goBack } from "@/navigation/go-back";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasBack={false} footer={<Button label={t("actions.continue")} onPress={goBack} />}>
      <EmptyState icon={Unlink} title={t("notFound.title")} message={t("notFound.message")} />
    </Screen>
  );
}
