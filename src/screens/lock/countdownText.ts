const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `0:30`, `16:00` or `2:08:00`, rounded up. */
export function countdownText(milliseconds: number): string {
  const seconds = Math.ceil(milliseconds / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const start = hours > 0 ? `${hours}:${twoDigits(minutes % 60)}` : minutes;
  return `${start}:${twoDigits(seconds % 60)}`;
}
