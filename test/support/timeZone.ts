declare const setProcessTimeZone: (timeZone: string) => void;

/** Changes the device's time zone. Every native test starts in Asia/Tokyo. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
