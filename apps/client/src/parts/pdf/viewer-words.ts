export const VIEWER_WORDS = {
  en: {
    print: 'Print',
    share: 'Share',
    save: 'Save PDF',
    zoomOut: 'Zoom out',
    zoomIn: 'Zoom in',
    pages: 'Pages',
    largeText: 'Large text',
  },
  es: {
    print: 'Imprimir',
    share: 'Compartir',
    save: 'Guardar PDF',
    zoomOut: 'Alejar',
    zoomIn: 'Acercar',
    pages: 'Páginas',
    largeText: 'Letra grande',
  },
};

export type ViewerWords = typeof VIEWER_WORDS.en;

/** A range of dates that wraps only at its dash, for the viewer's narrow header. */
export const unbrokenDates = (range: string) => range.replace(/([^–]) /g, '$1\u00a0');
