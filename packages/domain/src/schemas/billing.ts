import * as v from 'valibot';
import { namesOf } from '../vocabulary';
import { Fields } from './fields';

export const PLANS = {
  monthly: { label: 'Monthly', months: 1 },
  yearly: { label: 'Yearly', months: 12 },
};
export type PlanName = keyof typeof PLANS;

export const PurchaseInput = Fields({ plan: v.picklist(namesOf(PLANS), 'Choose a plan.') });
export type PurchaseInput = v.InferOutput<typeof PurchaseInput>;
