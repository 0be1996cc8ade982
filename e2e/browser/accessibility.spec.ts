import AxeBuilder from '@axe-core/playwright';
import { expect, LAPTOP, test } from './fixtures';

const LOOKS = {
  'a small phone': { viewport: { width: 360, height: 640 }, colorScheme: 'light' },
  'a laptop in the dark': { viewport: LAPTOP, colorScheme: 'dark' },
};

for (const [look, options] of Object.entries(LOOKS)) {
  test(`the demo's screens pass axe on ${look}`, async ({ visit, demoServer }) => {
    test.slow();
    const teacher = await visit(demoServer, options);
    const findings = [];
    async function audit(landmark) {
      await teacher.see(landmark);
      const { violations } = await new AxeBuilder({ page: teacher.page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
        .analyze();
      findings.push(
        ...violations.map(({ id, nodes }) => `${landmark}: ${id}: ${nodes[0].html.slice(0, 200)}`),
      );
    }
    async function open(name, landmark) {
      await teacher.press(name);
      await audit(landmark);
    }

    await open('Use a password', 'Forgot password');
    await teacher.type('Email', 'dana.rivera@example.org');
    await teacher.type('Password', 'demo-password');
    await open('Sign in', 'Aaliyah J.');
    await open('Settings', 'Export everything');
    await open(/^Sign-in and security/, 'This device');
    await teacher.press('Back');
    await open(/^Subscription/, 'Subscribe');
    await teacher.press('Back');
    await open('Help and feedback', 'Common questions');
    await teacher.press('Back');
    await open('Delete account', 'Keep a copy');
    await open('Hand over students', 'New case manager');
    await teacher.press('Back');
    await teacher.press('Back');
    await open('Join a team', 'Invite code');
    await teacher.press('Back');
    await open('Reports', 'Choose a student to report on.');
    await teacher.press('Caseload');
    await teacher.press('Add student');
    await open('Save student', 'Choose a grade.');
    await teacher.press('Back');
    await teacher.type('Search students', 'Sam');
    await open(/^Sam K\./, 'Reading fluency');
    await open(/^Reading fluency/, 'How to collect data');
    await teacher.press('Edit goal');
    await open('More options', 'Collecting data');
    await teacher.press('Back');
    await teacher.press('Back');
    await open('Activity', /SDI minutes$/);
    await open('Team', 'Dana Rivera (you)');
    await open('Invite', 'Send invite');
    await teacher.press('Back');
    await open('More', 'Archive IEP');
    await open('Start next IEP', 'Goals to carry over');
    await teacher.press('Back');
    await teacher.press('Record progress');
    await open(/^Goal or objective/, 'No goal');
    await open('Two-syllable words', 'Incorrect');
    await teacher.press('Back');
    await open('Build a report', 'Session dates');
    await open('Generate report', 'Overview');
    expect(findings).toEqual([]);
  });
}
