/** The keys of `English` without its singular forms, which Chinese does not have. */
type ChineseStrings<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : ChineseStrings<English[Key]>;
};

/** Declares one namespace. A key that is missing from either language is a type error. */
export function defineStrings<English extends object>(strings: {
  en: English;
  zh: NoInfer<ChineseStrings<English>>;
}) {
  return strings;
}
