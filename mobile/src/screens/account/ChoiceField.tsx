import type { ComponentProps } from "react";
import { AppText } from "../../components/AppText";
import { ChipGroup } from "../../components/Chip";
import { Column } from "../../components/Stack";

type ChoiceFieldProps<T> = ComponentProps<typeof ChipGroup<T>> & { error?: string };

/** A ChipGroup with its label above and its error below. */
export function ChoiceField<T>({ error, ...groupProps }: ChoiceFieldProps<T>) {
  return (
    <Column gap="xs">
      <AppText variant="captionStrong" color="secondary">
        {groupProps.label}
      </AppText>
      <ChipGroup {...groupProps} />
      {error ? (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}
