/** The test server's inbox and command line. */
const remote =
  (name, school = 'main') =>
  async (...args) => {
    const request = { method: 'POST', body: JSON.stringify(args) };
    const reply = await fromNode.fetch(`${process.env.TEST_BACKSTAGE_URL}/${school}/${name}`, request);
    if (!reply.ok) throw new Error(await reply.text());
    return reply.text();
  };

export const newEmail = () => `${crypto.randomUUID()}@school.example`;
export const codeFor = remote('codeFor');
export const mailFor = remote('mailFor');
export const command = remote('command');
export const otherSchool = async (school) => ({
  url: await remote('url', school)(),
  codeFor: remote('codeFor', school),
  mailFor: remote('mailFor', school),
});
export const subscribeOnWebsite = remote('subscribe', 'shop');
export const allMail = remote('allMail');
export const serverOutput = remote('output');
