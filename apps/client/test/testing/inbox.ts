export const newEmail = () => `${crypto.randomUUID()}@school.example`;

/** The newest sign-in code that the server emailed to this address, once it arrives. */
export async function codeFor(email) {
  const reply = await fromNode.fetch(`${process.env.TEST_INBOX_URL}/${encodeURIComponent(email)}`);
  if (!reply.ok) throw new Error(await reply.text());
  return reply.text();
}
