import { typesetFormula } from "@dogear/text/typeset";
import { useEffect } from "react";

/**
 * Loads MathJax while a screen that leads to an answer is idle, so the answer does not wait for it.
 * A screen is also idle while its own content loads, so it passes false until then.
 */
export function useTypesetterPreload(isContentShown = true): void {
  useEffect(() => {
    if (!isContentShown) return;
    const callbackId = requestIdleCallback(() => typesetFormula("\\frac{x^2}{2}=1"));
    return () => cancelIdleCallback(callbackId);
  }, [isContentShown]);
}
