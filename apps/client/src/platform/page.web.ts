/** Makes a setter that returns its own undoing. The latest value that has not been undone is shown. */
function stacked(show: (value: string | undefined) => void) {
  const values: string[] = [];
  return (value: string) => {
    values.push(value);
    show(value);
    return () => {
      values.splice(values.lastIndexOf(value), 1);
      show(values.at(-1));
    };
  };
}

export const namePage = stacked((title) => (document.title = `${title ? `${title} · ` : ''}IEP Tracker`));

export const setPageLanguage = stacked((language) => (document.documentElement.lang = language ?? 'en'));
