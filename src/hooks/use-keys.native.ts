/** React Native reports no hardware keys outside text fields. */
export function useKeys(): void {}
