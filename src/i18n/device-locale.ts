export function deviceLocale(): string | undefined {
  return navigator.language;
}
