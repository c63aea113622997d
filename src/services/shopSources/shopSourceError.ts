/**
 * A request URL contains the API key, and a network or provider message may repeat that URL, so
 * this error never carries either of them.
 */
export class ShopSourceError extends Error {
  override name = "ShopSourceError";
}
