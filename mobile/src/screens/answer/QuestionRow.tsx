import type { QuestionPreview } from "@dogear/contract";
import { createStemPreview } from "@dogear/text/layout";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { MathText } from "../../components/math/MathText";
import { Column, Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";

export function QuestionRow({ question }: { question: QuestionPreview }) {
  const navigation = useRootNavigation();
  return (
    <Card
      testID="question-row"
      variant="flat"
      onPress={() => navigation.push("Question", { questionId: question.id })}
    >
      <Row>
        <Column fill>
          <MathText text={createStemPreview(question.stem)} />
        </Column>
        <Icon icon={ChevronRight} color="muted" size={20} />
      </Row>
    </Card>
  );
}
