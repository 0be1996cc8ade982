import {
  MOST_ACCOMMODATIONS,
  MOST_COMMENTS,
  MOST_GROUPS,
  MOST_REPORTS,
  MOST_SERVICES,
  type ErrorCode,
  type FieldProblem,
} from '@iep/domain';

/** An answer of "no", with words that are fit to show to a teacher. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { reason?: string; field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

const WEAK_PASSWORD = 'This password is too common or too easy to guess. Try a few unrelated words.';

/** The database gives these same reasons, through `app.refuse`. */
const REASONS = {
  signed_out: ['signed_out', 'Sign in to continue.'],
  stale_sign_in: ['stale_sign_in', 'Sign in again to confirm that it’s you.'],
  not_found: ['not_found', 'You no longer have access'],
  goal_deleted: ['not_found', 'The case manager deleted this goal.'],
  service_deleted: ['not_found', 'The case manager deleted this service.', 'serviceId'],
  accommodation_deleted: [
    'not_found',
    'The case manager deleted one of these accommodations.',
    'accommodationIds',
  ],
  not_owner: ['forbidden', 'Only the case manager can change this.'],
  not_author: ['forbidden', 'Only the person who recorded this entry can change it.'],
  entry_voided: ['forbidden', 'The case manager voided this entry, so it can’t be changed.'],
  conflict: ['conflict', 'This was changed somewhere else. Check the latest version, then save again.'],
  entry_deleted: ['conflict', 'This entry was deleted, so it can’t be changed.'],
  archived: ['archived', 'This IEP is archived, so it can’t be changed.'],
  lapsed: ['lapsed', 'Your trial or subscription has ended. You can still view records and make reports.'],
  future_date: ['future_date', 'This date is in the future. Check this device’s clock.', 'sessionDate'],
  wrong_measure: ['invalid', 'This goal is now measured another way. Enter the score again.', 'measure'],
  measure_locked: ['invalid', 'This goal has entries, so its measure can’t change.', 'measure'],
  objective_in_use: [
    'invalid',
    'An objective with entries can’t be removed. Mark it mastered or discontinued instead.',
    'objectives',
  ],
  goal_in_use: [
    'conflict',
    'A goal with entries can’t be deleted. Mark it mastered or discontinued instead.',
  ],
  service_in_use: ['conflict', 'A service with entries can’t be deleted. Give it an end date instead.'],
  accommodation_in_use: [
    'conflict',
    'An accommodation that has been given can’t be deleted. Retire it instead.',
  ],
  too_many_services: ['invalid', `An IEP can have at most ${MOST_SERVICES} services.`],
  too_many_accommodations: ['invalid', `An IEP can have at most ${MOST_ACCOMMODATIONS} accommodations.`],
  too_many_groups: ['invalid', `You can have at most ${MOST_GROUPS} groups. Delete one first.`],
  too_many_comments: ['invalid', `A student can have at most ${MOST_COMMENTS} comments.`],
  too_many_reviews: ['invalid', `A student can have drafts for at most ${MOST_REPORTS} ranges of dates.`],
  too_many_reports: ['invalid', `A student can have at most ${MOST_REPORTS} issued reports.`],
  too_many_report_bytes: ['invalid', 'A student’s issued reports can take up at most 200 MB.'],
  too_many_students: [
    'invalid',
    'You can manage at most 5,000 students. Hand some over or delete them first.',
  ],
  too_many_ieps: ['invalid', 'A student can have at most 100 IEPs.'],
  too_many_goals: ['invalid', 'A student can have at most 2,000 goals.'],
  too_many_entries: ['invalid', 'A student can have at most 250,000 entries.'],
  not_commenter: ['forbidden', 'Only the person who wrote this comment can change it.'],
  comment_deleted: ['not_found', 'This comment was deleted.'],
  report_outdated: [
    'conflict',
    'This student’s record changed while the report was being made. Check it, then issue it again.',
  ],
  report_ended: ['conflict', 'The report that this one replaces was already replaced or withdrawn.'],
  report_just_issued: [
    'conflict',
    'A report for these dates was just issued somewhere else. Check it before you issue another.',
  ],
  import_outdated: [
    'conflict',
    'This student’s record has changed since the preview. Import the file again.',
  ],
  group_deleted: ['not_found', 'This group was deleted.'],
  too_many_links: ['invalid', 'A student can have at most 50 working links. Revoke one first.'],
  goal_not_recordable: ['invalid', 'Choose only active goals that have a measure.', 'goalIds'],
  link_revoked: ['conflict', 'This link was revoked. Make a new one.'],
  link_ended: ['link_ended', 'This link no longer works. Ask the case manager for a new one.'],
  link_paused: ['lapsed', 'This link is paused. Ask the case manager about it.'],
  outside_link: ['not_found', 'This link can’t add this entry.'],
  other_iep_active: ['conflict', 'This student already has an active IEP. Archive that one first.'],
  own_address: ['invalid', 'This is your own address.', 'email'],
  already_member: ['invalid', 'This person is already on the team.', 'email'],
  already_family: ['invalid', 'This person can already read this student’s reports.', 'email'],
  one_child: ['invalid', 'A family invite is for one student. Send one for each child.', 'studentIds'],
  wrong_invite: [
    'invalid',
    'That code doesn’t work for this account. Check the code, and that the invite was sent to the address you signed in with.',
    'code',
  ],
  invite_expired: ['invalid', 'This invite has expired. Ask the case manager for a new one.', 'code'],
  invite_accepted: ['conflict', 'This invite was already accepted. Remove the person instead.'],
  owner_stays: ['forbidden', 'The case manager can’t leave the team. Hand the student over first.'],
  not_on_team: ['invalid', 'Choose someone else who is on the team of every student chosen.', 'toUserId'],
  not_asked: ['forbidden', 'There is no hand-over for you to accept. It may have been withdrawn.'],
  wrong_code: [
    'wrong_credentials',
    'That code is wrong or has expired. Check it, or ask for a new one.',
    'code',
  ],
  wrong_password: ['wrong_credentials', 'That email and password don’t match.', 'password'],
  weak_password: ['invalid', WEAK_PASSWORD, 'password'],
  weak_new_password: ['invalid', WEAK_PASSWORD, 'newPassword'],
  wrong_authenticator_code: [
    'wrong_credentials',
    'That code is wrong or was already used. Try the next one that your app shows.',
    'code',
  ],
  wrong_recovery_code: ['wrong_credentials', 'That recovery code is wrong or was already used.', 'code'],
  authenticator_unreadable: [
    'unavailable',
    'The server can’t check authenticator codes. Use a recovery code.',
  ],
  needs_authenticator: ['needs_authenticator', 'Set up an authenticator app to continue.'],
  authenticator_stays: ['forbidden', 'Your school requires an authenticator app, so it can’t be turned off.'],
  no_authenticator: ['conflict', 'Set up an authenticator app first.'],
  no_authenticator_key: ['conflict', 'This setup is no longer open. Close it and start again.'],
  sign_in_expired: ['wrong_credentials', 'This sign-in has expired. Start again.'],
  device_signed_out: ['device_signed_out', 'This device was signed out. Sign in to continue.'],
  no_device: ['not_found', 'That device is no longer signed in.'],
  provider_off: ['invalid', 'This server does not sign in that way.', 'provider'],
  provider_down: ['unavailable', 'That sign-in can’t be reached. Try again, or sign in with a code.'],
  provider_refused: [
    'wrong_credentials',
    'That sign-in was not completed. Try again, or sign in with a code.',
  ],
  address_not_vouched: [
    'wrong_credentials',
    'That account’s email address could not be confirmed. Sign in with a code instead.',
  ],
  other_identity: [
    'wrong_credentials',
    'This address already signs in with another account there. Sign in with a code instead.',
  ],
  no_payments: ['forbidden', 'This server takes no payment.'],
  payment_required: ['forbidden', 'Subscriptions on this server are paid for, and can’t be added here.'],
  family_pays_nothing: ['forbidden', 'A family account needs no subscription.'],
  has_license: ['conflict', 'Your school’s license covers you, so there is nothing to buy.'],
  already_subscribed: ['conflict', 'You already have a subscription.'],
  never_subscribed: ['conflict', 'You have no subscription to manage.'],
  price_changed: ['conflict', 'The price has changed. Check it, then subscribe again.'],
  other_checkout: ['conflict', 'Another plan was just chosen in another window. Try again.'],
  wrong_signature: ['forbidden', 'The signature is missing, too old, or not by STRIPE_WEBHOOK_SECRET.'],
  stripe_down: [
    'unavailable',
    'Stripe, which handles payments, can’t be reached. Try again in a few minutes.',
  ],
  stripe_refused: ['unavailable', 'Payments are not set up correctly on this server. Tell whoever runs it.'],
  still_charging: [
    'unavailable',
    'Your account was not deleted, because Stripe could not confirm that any charges have stopped. Try again in a few minutes.',
  ],
  other_site: ['forbidden', 'This request came from another website.'],
  other_host: ['forbidden', 'This server does not answer to that name. Open localhost, or set PUBLIC_URL.'],
  no_route: ['not_found', 'There is nothing at this address.'],
  mail_down: ['unavailable', 'The email could not be sent. Try again in a few minutes.'],
  suggestions_down: ['unavailable', 'Suggestions unavailable, try later.'],
  database_down: ['unavailable', 'The server can’t reach its database. Try again in a moment.'],
  database_full: [
    'unavailable',
    'The server’s disk is full, so it can’t save anything. Tell whoever runs it.',
  ],
  database_read_only: [
    'unavailable',
    'The server’s database is read-only for now, so it can’t save anything.',
  ],
  database_slow: ['unavailable', 'The server’s database took too long. Try again in a moment.'],
  standby_behind: ['unavailable', 'The server’s standby database isn’t keeping up. Try again in a moment.'],
  busy: ['unavailable', 'The server is busy. Try again in a moment.'],
  upload_stalled: ['unavailable', 'The upload stopped part way. Check your connection and try again.'],
  internal: ['internal', 'Something went wrong on the server. Try again.'],
} satisfies Record<string, [code: ErrorCode, message: string, field?: string]>;

type Reason = keyof typeof REASONS;

const SECONDS_TO_WAIT: Partial<Record<Reason, number>> = {
  database_down: 1,
  busy: 2,
  database_slow: 5,
  standby_behind: 5,
  database_full: 10,
  database_read_only: 10,
};

export const isReason = (text: string | null): text is Reason => text !== null && text in REASONS;

export function refusal(reason: Reason): Refusal {
  const [code, message, field] = REASONS[reason];
  return new Refusal(code, message, { reason, field, retryAfterSeconds: SECONDS_TO_WAIT[reason] });
}

export const invalid = ({ field, message }: FieldProblem): Refusal =>
  new Refusal('invalid', message, { field: field || undefined });
