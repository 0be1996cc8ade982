import type { PromptLevel } from '@iep/domain';

/** Each follows the word "ayuda". */
export const PROMPT_KINDS: Record<Exclude<PromptLevel, 'independent'>, string> = {
  gesture: 'con gestos',
  verbal: 'verbal',
  visual: 'visual',
  model: 'con demostración',
  partial_physical: 'física parcial',
  full_physical: 'física total',
};

export const helpName = (level: PromptLevel) =>
  level === 'independent' ? 'Sin ayuda' : `Ayuda ${PROMPT_KINDS[level]}`;

export const mostHelp = (level: PromptLevel) =>
  level === 'independent' ? 'sin ayuda' : `con ayuda ${PROMPT_KINDS[level]} como máximo`;
