/** The browser's Back belongs to the browser. */
export function useBackButton(): void {}
