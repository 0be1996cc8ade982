import { levelProblem, SUGGESTION_TIMEOUT_MS, SuggestionReply, SuggestionRequest } from '@iep/domain';
import * as v from 'valibot';
import { ACCOUNT } from '../account/account-query';
import { refund, spend } from '../auth/rate-limits';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';
import { route } from '../http/route';
import { inTime } from '../in-time';
import { logFailure } from '../log';

export interface Suggestions {
  /** Returns objectives, or a promise of them. Whatever it returns is checked. */
  source(request: SuggestionRequest): unknown;
  timeoutMs: number;
}

const BUILT_IN: Suggestions = {
  // The templates are loaded when first asked for, so that the server starts without them.
  source: async (request) => (await import('@iep/suggestions')).suggestObjectives(request),
  timeoutMs: SUGGESTION_TIMEOUT_MS,
};

async function ask({ source, timeoutMs }: Suggestions, request: SuggestionRequest): Promise<SuggestionReply> {
  const tooSlow = () => new DOMException('Too slow.', 'TimeoutError');
  const objectives = await inTime(Promise.resolve(source(request)), timeoutMs, tooSlow);
  const reply = v.parse(SuggestionReply, { objectives });
  if (reply.objectives.some(({ target }) => levelProblem(request.measure, target))) {
    throw new RangeError('A target does not fit the measure.');
  }
  return reply;
}

export const suggestionRoutes = (owner: Queries, suggestions = BUILT_IN) => [
  route({
    method: 'post',
    path: '/api/suggest-objectives',
    summary: 'Suggest 3 to 5 objectives for a goal',
    body: SuggestionRequest,
    reply: SuggestionReply,
    async handle({ body, asUser }) {
      const { id, entitlement } = await asUser(ACCOUNT);
      if (entitlement === 'lapsed') throw refusal('lapsed');
      await spend(owner, 'suggestions', id);
      try {
        return await ask(suggestions, body);
      } catch (error) {
        logFailure('Suggesting objectives', error);
        await refund(owner, 'suggestions', id);
        throw refusal('suggestions_down');
      }
    },
  }),
];
