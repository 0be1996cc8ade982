import { INVITE_DAYS, TRIAL_DAYS } from '@iep/domain';

/** Questions and answers, by topic. */
export const FAQ = {
  'Students and goals': {
    'How do I get started?':
      'Add a student, add a goal from their IEP, and choose Record. That is all a report needs. Services, groups, reporting periods and the school calendar can wait until you want them.',
    'Can I bring in my spreadsheets?':
      'Yes. Choose Import on the caseload, then a file or pasted cells: a roster, a list of goals, or scores. You see a preview first, and can undo the import. Surnames are cut to an initial on your device.',
    'Which measure should I choose?':
      'Trials for correct answers out of attempts. Percent for a score such as a quiz grade. Count for how many times something happened. Number for anything with a unit, such as words correct per minute. Rating for a rubric. Yes or no for a skill that was shown or not. The goal editor also has time, rate, intervals and steps, and proposes a measure from the goal’s wording.',
    'What if a lower number is better?':
      'Set a target below the baseline, such as from 8 outbursts to 2. Charts, statuses and reports then treat lower as better. Zero is a valid target.',
    'When does a goal count as met?':
      'When the target is reached in 3 of the last 3 scored entries, unless the goal has its own rule. Its page gives the rule, and you can change it under More options in the goal editor. Scores are compared before rounding, so 35 of 44 is not 80%.',
    'What do On track and Behind mean?':
      'After six scores, the student’s level and pace are carried on to the goal’s due date. On track means that they reach the target, and Behind that they fall clearly short. The goal’s page gives the reason. It is an estimate to guide your judgment, and a report’s status is yours to confirm.',
    'How do I change or end a goal?':
      'Open the goal and choose Edit goal. Its entries stay, so its measure can’t change once it has any. To end it, choose More, then Mark as mastered or Discontinue. Its data stays in Activity and in reports.',
    'What do I do at the annual review?':
      'On the student’s page, choose More, then Start next IEP. The current IEP is archived with its data, and the goals you choose are carried over. If the student is moving to another case manager, invite that person to the team, then choose Hand over students in Settings.',
  },
  Recording: {
    'Can I record without Wi-Fi?':
      'Yes. Your caseload is on this device, so you can read it, record and make reports anywhere. An entry shows as Pending until the server has it, and is sent by itself when you reconnect. Changing a student, a goal or a team, and issuing or opening an issued report, need a connection.',
    'How do I record for a group?':
      'Open Today and choose New group. Start opens one screen with a row for each student, and saves an entry for each. A group with set days shows on Today when it meets. For a group that meets once, choose Pick students.',
    'We worked on a goal but took no data. What do I record?':
      'Enter the minutes and leave the score empty. The minutes count, and the empty score never counts as zero. If the session did not happen, choose the reason under Attendance.',
    'How are service minutes tracked?':
      'Add the IEP’s services on the student’s Minutes tab, and your breaks in Settings, under School calendar. The tab then shows what was scheduled, delivered and missed, offers make-ups, and prints a service log.',
    'Why does it say Data overdue?':
      'The goal has gone more than two rounds of its schedule without a score: 17 days for weekly data. Breaks in your school calendar don’t count. To change the schedule, edit the goal and open More options.',
    'How do I fix a mistake?':
      'Open the student’s Activity and choose your entry to edit or delete it. The case manager can still see the earlier version. A case manager can’t edit someone else’s entry, but can void its score with a reason.',
    'Why does an entry need attention?':
      'The server could not accept it, for example because you left that student’s team while you were offline. It stays on this device and counts in no total until you fix, move, copy or discard it.',
  },
  'Reports and your team': {
    'How do I write progress reports?':
      'For a PDF of the data alone, choose Report on a student’s page. For the reports that you issue to families, add your reporting periods in Reports and step through your caseload, or start one from a student’s Reports tab. Each goal’s status and narrative are drafted from the data, in English or Spanish, for you to confirm or edit. Team members can add comments on that tab beforehand.',
    'Can I change a report after issuing it?':
      'No. It stays exactly as issued, even if entries change later. On the student’s Reports tab, the case manager can start a corrected report that supersedes it, or withdraw it.',
    'How do parents see reports?':
      'Open the student’s Team and choose Invite family. A parent sees their own child’s issued reports and nothing else, at no charge. You can also save or print any report.',
    'How do I add a therapist or an aide?': `Open the student’s Team and choose Invite. One invite can cover several students. Its code works once, for ${INVITE_DAYS} days, and only for the address you entered. Team members can record and make reports, but can’t change goals.`,
    'Can someone record without an account?':
      'Yes. Open the student’s Team and choose New recording link. Whoever has the link or its QR code can add data on the goals that you choose, and can read no entries. You can revoke it at any time.',
  },
  'Privacy and your account': {
    'Who can see a student’s record?':
      'In the app, only the case manager and the team members they invited. Family see issued reports alone. The note on a student is for the case manager alone. Whoever runs your server can reach its database. Copies on your device are encrypted, and are removed when you sign out.',
    'Why did the app lock?':
      'It locks after 15 idle minutes, which you can change in Settings. A running lesson stays open. On the website, set a PIN to unlock without Wi-Fi; a phone uses its own face, fingerprint or passcode. Signing in again always works, and keeps your drafts and unsent entries.',
    'How do I take my records with me?':
      'For one student, choose More on their page, then Records package: one ZIP of PDFs and data. For everyone, choose Export everything in Settings. Both work without a subscription.',
    'What happens when my trial or subscription ends?': `The trial lasts ${TRIAL_DAYS} days. After that, without a subscription or a school license, nothing is deleted: you can still view your records, make reports and export them, but can’t add or change anything.`,
  },
};
