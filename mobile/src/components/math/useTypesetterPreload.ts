import { typesetFormula } from "@dogear/text/typeset";
import { useEffect } from "react";

/** Loads MathJax while a screen that leads to an answer is idle, so the answer does not wait for it. */
export function useTypesetterPreload(): void {
  useEffect(() => {
    const callbackId = requestIdleCallback(() => typesetFormula("\\frac{x^2}{2}=1"));
    return () => cancelIdleCallback(callbackId);
  }, []);
}
