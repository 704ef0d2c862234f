import { BYTES_PER_MB, parseGradeBand, SCHOOL_GRADES } from "@dogear/contract";
import moment, { type MomentInput } from "moment";
import { i18n } from ".";

const KB_PER_MB = 1_024;
const MB_PER_GB = 1_024;

export function formatDate(time: MomentInput): string {
  return moment(time).format("ll");
}

/** Formats a time of today or yesterday with its hour, and any other as a date. */
export function formatRecentTime(time: MomentInput): string {
  const isRecent = moment(time).isBetween(moment().subtract(1, "day"), moment(), "day", "[]");
  return isRecent ? moment(time).calendar() : formatDate(time);
}

export function formatByteCount(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MB;
  if (megabytes > 0 && megabytes < 1) return `${Math.ceil(megabytes * KB_PER_MB)} KB`;
  const [amount, unit] = megabytes >= MB_PER_GB ? [megabytes / MB_PER_GB, "GB"] : [megabytes, "MB"];
  return `${Math.ceil(amount * 10) / 10} ${unit}`;
}

export function formatGradeBand(gradeBand: string): string {
  const range = parseGradeBand(gradeBand);
  if (!range) return gradeBand;
  const indexes = new Set([range.firstIndex, range.lastIndex]);
  return [...indexes].map((index) => i18n.t(`grades.${SCHOOL_GRADES[index]}`)).join(" – ");
}
