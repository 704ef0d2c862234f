import type { InterfaceLanguage } from "@dogear/contract";

export function mapLanguages<Value>(
  getValue: (language: InterfaceLanguage) => Value,
): Record<InterfaceLanguage, Value> {
  return { zh: getValue("zh"), en: getValue("en") };
}
