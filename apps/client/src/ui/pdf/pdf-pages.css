.pdf-scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  scrollbar-gutter: stable;
  outline-offset: -2px;
}

.pdf-message {
  margin: 48px 24px;
  font:
    16px/24px system-ui,
    sans-serif;
  text-align: center;
}

.pdf-stack {
  display: grid;
  gap: 12px;
  width: fit-content;
  margin: 0 auto;
}

.pdf-page {
  position: relative;
  background: white;
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
  --scale-round-x: 1px;
  --scale-round-y: 1px;
}

.pdf-page canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* pdf.js places each span and sets the variables that are used here. */
.pdf-text {
  position: absolute;
  inset: 0;
  overflow: hidden;
  line-height: 1;
  text-size-adjust: none;
  forced-color-adjust: none;
}

.pdf-text :is(span, br) {
  position: absolute;
  color: transparent;
  white-space: pre;
  cursor: text;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size, 1) * var(--font-height, 0px));
  transform: scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size, 1)));
  transform-origin: 0 0;
}

.pdf-text ::selection {
  background: rgb(11 107 107 / 25%);
}

/* pdf.js measures text on a canvas of its own, outside the page's landmarks. */
body > canvas {
  display: none;
}
