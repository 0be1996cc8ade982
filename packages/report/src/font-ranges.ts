/** The faces that come in one style, in order of choice, with the characters that each may have. */
export const SINGLE_FACES = {
  math: /[\u2190-\u22ff\u27f5-\u27ff]/,
  symbols: /[\u2300-\u2bff]/,
  hebrew: /[\u0590-\u05ff\ufb1d-\ufb4f]/,
  arabic: /[\u0600-\u077f]/,
  korean: /[\u3131-\u318e\uac00-\ud7a3]/,
  han: /[\u2460-\u24ff\u3000-\u9fff\uff01-\uff9f]/,
  emoji: /[\u2190-\u2bff\u{1f000}-\u{1faff}]/u,
};
