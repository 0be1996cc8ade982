/** A phone's screens have no title bar, and each view names its own language. */
export const namePage = (_title: string) => () => {};

export const setPageLanguage = (_language: string) => () => {};
