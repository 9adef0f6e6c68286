/** Capitalizes the words of `merchant`, which the server stores as a lowercase key. */
export function formatMerchant(merchant: string): string {
  return merchant.replace(/(^| )\S/g, (initial) => initial.toUpperCase());
}
