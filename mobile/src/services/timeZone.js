export function getTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
