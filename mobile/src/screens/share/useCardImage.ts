import { useQuery } from "@tanstack/react-query";
import { useScope } from "../../offline/react/useSession";
import { useAppServices } from "../../services/app-services";
import { createPictureLoader } from "../../services/export/questions/load-picture";
import { createBundledFontLoader } from "../../services/pdf/fonts/bundled-fonts";
import { loadFontSet } from "../../services/pdf/fonts/font-set";
import { layOutCard, type QuestionCard } from "../../services/share/card-layout";
import { renderDrawing } from "../../services/share/render-drawing";

/** Renders `card`. While it does there is no data, so an outdated image is never shared. */
export function useCardImage(card: QuestionCard) {
  const scope = useScope();
  const { files } = useAppServices().storage;
  return useQuery({
    queryKey: ["question-card", scope.id, card],
    queryFn: async () => {
      const fonts = await loadFontSet(createBundledFontLoader(files));
      return renderDrawing(await layOutCard(card, fonts, createPictureLoader(scope, files)));
    },
    gcTime: 0,
    staleTime: Infinity,
  });
}
