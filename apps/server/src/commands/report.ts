import { Command, Option } from 'commander';
import { ALL_TIME, LANGUAGE_LABELS, namesOf, type CalendarDate, type Language } from '@iep/domain';
import { parseDate } from './date-option';

interface ReportFlags {
  from?: CalendarDate;
  to?: CalendarDate;
  out: string;
  language: Language;
  json?: true;
}

const HELP = `
Each tab may be a roster, a list of goals, a grid with dates across the top, form
responses, or one row an entry. For that last, only Student is required:
  Student, Grade, IEP start, IEP end, Goal, Measure, Baseline, Target, Mastery,
  Most help, Date, Score, Prompt level, Minutes, Note

Example:
  iep-tracker report data.csv --from 2027-03-01 --to 2027-03-31 --out reports`;

export const reportCommand = new Command('report')
  .description('turn a spreadsheet into one PDF a student, with no server or account')
  .argument('<sheet>', 'an .xlsx, CSV or TSV file')
  .option('--from <date>', 'first session date, as YYYY-MM-DD (default: the start of the data)', parseDate)
  .option('--to <date>', 'last session date (default: the end of the data)', parseDate)
  .option('--out <dir>', 'folder for the PDFs', '.')
  .addOption(
    new Option('--language <code>', 'language of the PDFs').choices(namesOf(LANGUAGE_LABELS)).default('en'),
  )
  .option('--json', 'print the figures as JSON instead of writing PDFs')
  .addHelpText('after', HELP)
  .action(
    async (path: string, { from = ALL_TIME.from, to = ALL_TIME.to, out, language, json }: ReportFlags) => {
      if (from > to) throw new Error('--from must be on or before --to.');
      // Loaded here, so that no command waits for code that it does not use.
      const { recordsIn } = await import('./report-sheet');
      const records = await recordsIn(path);
      if (json) {
        const { figuresOf } = await import('./report-figures');
        console.log(
          JSON.stringify({ students: records.map((record) => figuresOf(record, { from, to })) }, null, 2),
        );
      } else {
        const { writeReports } = await import('./report-files');
        for await (const file of writeReports(records, { from, to }, out, language)) console.log(file);
      }
    },
  );
