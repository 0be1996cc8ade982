import * as v from 'valibot';
import { namesOf } from '../vocabulary';
import { Fields, RequiredText } from './fields';

export const FEEDBACK_LABELS = { problem: 'A problem', idea: 'An idea' };

export const FeedbackInput = Fields({
  category: v.picklist(namesOf(FEEDBACK_LABELS), 'Choose one.'),
  message: RequiredText({ max: 2000, multiline: true }, 'Write a message.'),
  appVersion: RequiredText({ max: 40 }, 'Name the app’s version.'),
});
export type FeedbackInput = v.InferOutput<typeof FeedbackInput>;
