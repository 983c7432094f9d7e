/** Limits the text of a bar that does not scroll, so that the content keeps most of the screen. */
export const maxBarFontScale = 1.4;
