import { type Subject, SUBJECTS } from "@dogear/contract";
import type { UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ChipGroup } from "../../components/Chip";
import { InlineError } from "../../components/ErrorState";
import { Sheet } from "../../components/Sheet";
import { Column } from "../../components/Stack";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { suggestSubject } from "../../services/pick/add-areas";
import type { PageArea } from "../../services/pick/page-area";
import { pageSearches } from "../../services/pick/page-searches.schema";
import { createUseStyles, radii, spacing } from "../../theme";

/** That of a button, so that the page does not move when the first question is selected. */
const PROMPT_HEIGHT = 54;

interface AddQuestionsButtonProps {
  areas: PageArea[];
  saving: UseMutationResult<unknown, Error, Subject>;
}

/** The screen's main action, and the sheet in which the subject is confirmed. */
export function AddQuestionsButton({ areas, saving }: AddQuestionsButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation(["pick", "common"]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [chosenSubject, setChosenSubject] = useState<Subject | null>(null);
  const imageKeys = [...new Set(areas.map(({ imageKey }) => imageKey))];
  const suggestion = useLiveQuery([pageSearches], suggestSubject, imageKeys);
  const subject = chosenSubject ?? suggestion.data ?? null;
  const title = t("add.title", { count: areas.length });

  if (areas.length === 0)
    return (
      <Column justify="center" style={styles.prompt}>
        <AppText variant="captionStrong" color="secondary" align="center">
          {t("add.prompt")}
        </AppText>
      </Column>
    );
  return (
    <>
      <Button label={title} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isVisible={saving.isPending || (isSheetOpen && !saving.isSuccess)}
        title={title}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText color="secondary">{t("add.subject")}</AppText>
        <ChipGroup<Subject | null>
          label={t("add.subject")}
          options={SUBJECTS.map((value) => ({ value, label: t(`common:subjects.${value}`) }))}
          value={subject}
          onChange={setChosenSubject}
        />
        {saving.error && <InlineError error={saving.error} />}
        <Button
          label={t("add.confirm")}
          isLoading={saving.isPending}
          disabledReason={subject ? undefined : t("add.subjectRequired")}
          onPress={() => subject && saving.mutate(subject)}
        />
      </Sheet>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  prompt: {
    minHeight: PROMPT_HEIGHT,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
}));
