import { type CountryCode, parsePhoneNumberFromString } from "libphonenumber-js/mobile";

export const DEFAULT_PHONE_REGION: CountryCode = "CN";

/**
 * Returns a mobile number in E.164 form, or null when `input` is not one.
 * `region` applies only when `input` has no country code.
 */
export function normalizePhoneNumber(
  input: string,
  region: CountryCode = DEFAULT_PHONE_REGION,
): string | null {
  // A number copied from a contacts app carries invisible direction marks (\p{Cf}).
  const compactInput = input.normalize("NFKC").replace(/[\s()\p{Pd}\p{Cf}]/gu, "");
  const phoneNumber = [compactInput, compactInput.replace(/^0/, "")]
    .map((text) => parsePhoneNumberFromString(text, { defaultCountry: region, extract: false }))
    .find((candidate) => candidate?.isValid());
  return phoneNumber?.number ?? null;
}
