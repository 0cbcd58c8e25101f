import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { Sheet } from "@/components/sheet";

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  isLoading,
  error,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose} tone={isDestructive ? "danger" : "info"} {...sheetProps}>
      {children}
      <ErrorBanner error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t("actions.cancel")} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
