export function DueTodayCard() {
  return null;
}
