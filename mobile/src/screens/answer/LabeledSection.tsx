import type { PropsWithChildren } from "react";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Stack";

export function LabeledSection({
  label,
  fill,
  children,
}: PropsWithChildren<{ label: string; fill?: boolean }>) {
  return (
    <Column gap="sm" fill={fill}>
      <AppText role="heading" variant="eyebrow" color="muted">
        {label}
      </AppText>
      {children}
    </Column>
  );
}
