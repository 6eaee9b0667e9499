const BROWSER_DEFAULT_PX = 16;

/** The font size set in the browser, which sizes in pixels would ignore. */
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

export function useSystemTextScale(): number {
  return scale;
}
