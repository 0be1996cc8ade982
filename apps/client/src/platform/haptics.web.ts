/** Browsers can only buzz, which would disturb a lesson. */
export function tapFeedback(): void {}
