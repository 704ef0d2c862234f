import { DEFAULT_PHONE_REGION } from "@dogear/contract/phone";
import { getLocales } from "expo-localization";
import { getName, registerLocale } from "i18n-iso-countries";
import englishNames from "i18n-iso-countries/langs/en.json";
import chineseNames from "i18n-iso-countries/langs/zh.json";
import {
  type CountryCode,
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
} from "libphonenumber-js/mobile";
import { i18n } from "../../i18n";

const COMMON_REGIONS: CountryCode[] = ["CN", "HK", "MO", "TW", "SG", "US", "GB"];
const MAX_RESULT_COUNT = 30;

registerLocale(englishNames);
registerLocale(chineseNames);

export interface PhoneRegion {
  code: CountryCode;
  name: string;
  callingCode: string;
}

export function getDeviceRegion(): CountryCode {
  const { regionCode } = getLocales()[0];
  return regionCode && isSupportedCountry(regionCode) ? regionCode : DEFAULT_PHONE_REGION;
}

export function describeRegion(code: CountryCode): PhoneRegion {
  const isoName = getName(code, i18n.language) ?? code;
  const name = i18n.t(`region.names.${code}`, { ns: "signIn", defaultValue: isoName });
  return { code, name, callingCode: getCountryCallingCode(code) };
}

/** Matches a part of the name or a whole calling code. An empty `query` gives the common regions. */
export function searchRegions(query: string): PhoneRegion[] {
  const term = query.normalize("NFKC").replace("+", "").trim().toLowerCase();
  if (!term) return [...new Set([getDeviceRegion(), ...COMMON_REGIONS])].map(describeRegion);
  return getCountries()
    .map(describeRegion)
    .filter(({ name, callingCode }) => name.toLowerCase().includes(term) || callingCode === term)
    .slice(0, MAX_RESULT_COUNT);
}
