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
