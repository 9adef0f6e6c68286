const DEFAULT_TIME_ZONE = 'Asia/Jakarta';

/** A phone may report a fixed offset such as `GMT+07:00`, which Intl and the server refuse. */
export function toIanaTimeZone(systemZone: string | null): string {
  const offset = systemZone?.match(/^GMT([+-])(\d{1,2})/);
  if (!offset) return systemZone ?? DEFAULT_TIME_ZONE;
  // The Etc zones have whole hours only, with the sign inverted.
  return `Etc/GMT${offset[1] === '+' ? '-' : '+'}${Number(offset[2])}`;
}
