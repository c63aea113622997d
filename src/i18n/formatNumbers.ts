export function formatYen(amount: number): string {
  return `¥${String(amount).replace(/\B(?=(\d{3})+$)/g, ",")}`;
}

/** Rounded to 10 m, which is about the accuracy of a phone's position. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
  if (roundedM < 1000) return `${roundedM} m`;
  return `${(roundedM / 1000).toFixed(roundedM < 10_000 ? 1 : 0)} km`;
}

/** "5" or "4.5". */
export function formatRating(rating: number): string {
  return String(Math.round(rating * 10) / 10);
}
