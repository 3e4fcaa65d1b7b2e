/** The form in which tags are stored and text is compared: one case, one apostrophe. */
export function fold(text: string): string {
  return text.toLowerCase().normalize('NFC').replace(/[’ʼ]/g, '\'');
}
