/** Red, green and blue, from 0 to 255. */
export type Rgb = readonly number[];

/** The least contrast that WCAG AA allows for text of any size. */
export const MIN_TEXT_CONTRAST = 4.5;

/** WCAG's contrast ratio, from 1 to 21. */
export function getContrast(foreground: Rgb, background: Rgb): number {
  const luminances = [foreground, background].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function getLuminance(color: Rgb): number {
  const [red = 0, green = 0, blue = 0] = color
    .map(channel => channel / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
