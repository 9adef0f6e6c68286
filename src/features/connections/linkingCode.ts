const GROUP_LENGTH = 4;

/** Formats typed or pasted text as the authorize page does: `WDJB-MJHT`. */
export function formatLinkingCode(text: string): string {
  const letters = text.toUpperCase().replace(/[^A-Z]/g, '');
  if (letters.length <= GROUP_LENGTH) return letters;
  return `${letters.slice(0, GROUP_LENGTH)}-${letters.slice(GROUP_LENGTH, 2 * GROUP_LENGTH)}`;
}

export function isLinkingCodeComplete(formattedCode: string): boolean {
  return formattedCode.length > 2 * GROUP_LENGTH;
}
