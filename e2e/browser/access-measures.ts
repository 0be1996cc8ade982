/** What axe does not measure. Each of these runs in the page, so it can use nothing outside itself. */

/** Text and controls that are cut off or need sideways scrolling, and bars that leave too little between them. */
export function layoutFindings(): string[] {
  const findings = [];
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  // A PDF page is a picture, and its text lies over it unseen.
  const shown = [...top.querySelectorAll('*')].filter(
    (element) => element.checkVisibility() && !element.closest('svg, .pdf-page'),
  );
  const wordsOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 50);
  for (const element of shown) {
    const { overflowX, overflowY, textOverflow, webkitLineClamp } = getComputedStyle(element);
    const isShortened = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    if (element.matches('input') && element.clientWidth < 20)
      findings.push(`no room to type: ${wordsOf(element)}`);
    if (isShortened || element.matches('input, textarea')) continue;
    if (overflowX !== 'visible' && element.scrollWidth > element.clientWidth + 1)
      findings.push(`wider than its box: ${wordsOf(element)}`);
    if (overflowY === 'hidden' && element.scrollHeight > element.clientHeight + 1)
      findings.push(`taller than its box: ${wordsOf(element)}`);
    const { left, right, width } = element.getBoundingClientRect();
    const isLeaf = element.childElementCount === 0 || element.matches('a, button');
    const isInShortened = () => getComputedStyle(element.parentElement).textOverflow === 'ellipsis';
    if (isLeaf && width > 0 && (left < -1 || right > innerWidth + 1) && !isInShortened())
      findings.push(`off the side: ${wordsOf(element)}`);
  }
  const scrolling = shown.filter(
    (element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY) &&
      element.scrollHeight > element.clientHeight + 1,
  );
  const room = Math.max(...scrolling.map(({ clientHeight }) => clientHeight));
  if (scrolling.length > 0 && room < innerHeight / 3) findings.push(`only ${room} px left to scroll in`);
  return findings;
}

/** The spacing that WCAG 1.4.12 lets a reader set. */
export function widenSpacing(isWide: boolean) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    '* { line-height: 1.5 !important; letter-spacing: 0.12em !important; word-spacing: 0.16em !important }',
  );
  document.adoptedStyleSheets = isWide ? [sheet] : [];
}

/** The edges of fields and choices, a chart's lines and the focus ring, where they have less than 3:1 against what is behind. */
export function faintLines(): string[] {
  function luminance(color) {
    const [red, green, blue] = color.match(/[\d.]+/g).map((part) => {
      const share = part / 255;
      return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }
  function behind(element) {
    const { backgroundColor } = getComputedStyle(element);
    return backgroundColor.startsWith('rgba') ? behind(element.parentElement) : backgroundColor;
  }
  const all = (selector) => [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility());
  const isBordered = (element) => getComputedStyle(element).borderTopWidth !== '0px';
  // The grid is drawn first and means nothing by itself. A halo has the color of the ground, to part lines that cross.
  const strokeOf = (path) => getComputedStyle(path).stroke;
  const isGridOrHalo = (path) =>
    [strokeOf(path.ownerSVGElement.querySelector('path')), behind(path)].includes(strokeOf(path));
  const lines = [
    ...all(':has(> input, > textarea), [role=radio], [role=checkbox], [role=checkbox] > :first-child')
      .filter(isBordered)
      .map((box) => [box, 'borderTopColor']),
    ...all('[role=img] path[stroke]:not([stroke=none])')
      .filter((path) => !isGridOrHalo(path))
      .map((path) => [path, 'stroke']),
    ...all(':is(a, button):focus-visible').map((control) => [control, 'outlineColor']),
  ];
  return lines.flatMap(([element, property]) => {
    const style = getComputedStyle(element);
    const isInside = property === 'outlineColor' && style.outlineOffset.startsWith('-');
    const shades = [style[property], behind(isInside ? element : element.parentElement)].map(luminance);
    const contrast = (Math.max(...shades) + 0.05) / (Math.min(...shades) + 0.05);
    return contrast < 3 ? `faint ${property} ${style[property]}: ${element.textContent.slice(0, 50)}` : [];
  });
}
