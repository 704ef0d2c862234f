import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";

interface ConfirmationSheetProps extends Omit<SheetProps, "children"> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <AppText color="secondary">{message}</AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t("cancel")} variant="outlined" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
