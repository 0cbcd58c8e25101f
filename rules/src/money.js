/** Formats integer `agorot` as "₪8.00", or "−₪8.00" when negative. */
export function formatAgorot(agorot) {
  const sign = agorot < 0 ? "\u2212" : "";
  const shekels = Math.floor(Math.abs(agorot) / 100);
  const fraction = String(Math.abs(agorot) % 100).padStart(2, "0");
  return `${sign}₪${shekels}.${fraction}`;
}
