/** Sets the IANA time zone until the test ends. Without an argument, restores America/New_York. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}
