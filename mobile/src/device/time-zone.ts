const CUSTOM_ZONE_PATTERN = /^GMT([+-])0?(\d{1,2}?)(?::?\d\d)?$/;

/** A phone can report a custom zone such as "GMT+08:00". It becomes the IANA zone of its whole hours. */
export function convertToIanaTimeZone(timeZone: string): string {
  const [, sign, hours] = CUSTOM_ZONE_PATTERN.exec(timeZone) ?? [];
  if (!sign) return timeZone;
  // The names of the Etc zones have the opposite sign.
  return `Etc/GMT${sign === "+" ? "-" : "+"}${hours}`;
}

export function getDeviceTimeZone(): string {
  return convertToIanaTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone);
}
