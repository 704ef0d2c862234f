import type { Solution } from "@dogear/contract";
import Calculator from "lucide-react-native/icons/calculator";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/Icon";
import { MathText } from "../../components/math/MathText";
import { Column, Row } from "../../components/Stack";
import { PhotoPreview } from "../photo/PhotoPreview";
import { LabeledSection } from "./LabeledSection";
import { WorkedSteps } from "./WorkedSteps";

const CROP_HEIGHT = 88;

export interface SolutionContentProps {
  solution: Solution;
  /** The user's photo of the question. */
  photoKey?: string | null;
  onCorrectReading?: () => void;
  onConfirmReading?: () => void;
}

export function SolutionContent({
  solution,
  photoKey,
  onCorrectReading,
  onConfirmReading,
}: SolutionContentProps) {
  const { t } = useTranslation("search");
  return (
    <>
      <Row>
        <IconTile icon={Calculator} />
        <Column fill>
          <AppText role="heading" variant="subheading">
            {t("solution.title")}
          </AppText>
        </Column>
      </Row>
      <LabeledSection label={t("solution.readAs")}>
        <MathText text={solution.readAs} />
        {photoKey ? (
          <PhotoPreview mediaKey={photoKey} label={t("yourPhoto")} height={CROP_HEIGHT} />
        ) : null}
        {onCorrectReading && (
          <Row>
            <Button
              variant="text"
              shape="pill"
              icon={Pencil}
              label={t("solution.correct")}
              onPress={onCorrectReading}
            />
          </Row>
        )}
      </LabeledSection>
      {solution.needsConfirmation ? (
        <>
          <Banner
            tone="warning"
            title={t("solution.checkTitle")}
            message={t("solution.checkMessage")}
          />
          {onConfirmReading && <Button label={t("solution.confirm")} onPress={onConfirmReading} />}
        </>
      ) : (
        <WorkedSteps answer={solution.answer} steps={solution.steps} isConfirmed />
      )}
    </>
  );
}
