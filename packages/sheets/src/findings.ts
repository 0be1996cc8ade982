import type { Cell, Question, SheetProblem } from './interpretation';
import { problemAt, SheetError } from './problems';

interface Doubt<Answer extends string> extends Pick<Question, 'text' | 'message'> {
  /** One question is asked on a topic, however many cells raise it. */
  topic: string;
  /** Labels by value, in order. */
  options: Record<Answer, string>;
}

/** Gives the person's answer. With none yet, it lists the question and gives up on what was being read. */
export type Ask = <Answer extends string>(cell: Cell, doubt: Doubt<Answer>) => Answer;

const UNANSWERED = new SheetError([]);

/** Gathers what one interpretation has to say, so that reading goes on past whatever is unsound. */
export class Findings {
  readonly problems = new Map<string, SheetProblem>();
  readonly questions = new Map<string, Question>();
  readonly notices: SheetProblem[] = [];

  constructor(private readonly answers: Record<string, string>) {}

  notice(place: Cell | string, message: string): void {
    this.notices.push(problemAt(place, message));
  }

  /** Undefined if `read` met a problem or an open question. */
  attempt<Result>(read: () => Result): Result | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof SheetError)) throw error;
      // A heading or a title is read with each row below it, and is listed once.
      for (const problem of error.problems) {
        const { tab, cell, message } = problem;
        this.problems.set(`${tab}\n${cell?.row}\n${cell?.position}\n${message}`, problem);
      }
      return undefined;
    }
  }

  /** Like `map`, without the items that are unsound or give nothing. */
  sound<Item, Result>(items: Iterable<Item>, read: (item: Item) => Result | undefined): Result[] {
    const results: Result[] = [];
    for (const item of items) {
      const result = this.attempt(() => read(item));
      if (result !== undefined) results.push(result);
    }
    return results;
  }

  /** `scope` names the tab, student or goal that the questions are about. */
  askAbout(scope: string, subject: string | null = null): Ask {
    return <Answer extends string>(cell: Cell, { topic, text, message, options }: Doubt<Answer>) => {
      const id = `${scope}: ${topic}`;
      const given = this.answers[id];
      const answer = (Object.keys(options).find((value) => value === given) as Answer | undefined) ?? null;
      if (!this.questions.has(id)) {
        const labeled = Object.entries<string>(options).map(([value, label]) => ({ value, label }));
        this.questions.set(id, { id, tab: cell.tab, cell, subject, text, message, options: labeled, answer });
      }
      if (answer === null) throw UNANSWERED;
      return answer;
    };
  }
}
