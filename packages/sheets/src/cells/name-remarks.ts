/** What people write beside a name, as in “Sam Kim (speech)” or “Kim, Sam DOB 4/2/17”. */

const ENCLOSED = /\([^)]*\)?|\[[^\]]*\]?|["“][^"”]*["”]/g;
const LIST_NUMBER = /^\d+[.)]? (?=\p{L})/u;
const SYMBOLS = /[*†‡^~!?+\p{Extended_Pictographic}]\uFE0F?/gu;
const SERVICE = 'speech|slp|ot|pt|ell|esl|iep|504|reading|writing|math|behavior|resource';
const REMARK_START = new RegExp(
  ` [-–—]|[-–—] |[–—/|;]| \\S*:|[ ,]#?\\d| #|-\\d|[ ,](?:dob|d\\.o\\.b|born|age|grade|gr|room|rm|id)\\b\\.?(?= ?[#\\d]| k$|$)|, ?(?:${SERVICE})$`,
  'iu',
);
const ONLY_SERVICES = new RegExp(`\\b(?:${SERVICE}|new|only|and)\\b|[^\\p{L}\\p{N}]`, 'giu');
/** “Student 12” is all the name that some sheets give. */
const NUMBERED = /^\S+ #?\d{1,5}$/;

/** `remark` is empty unless it could tell two children apart, as a birth date or a room does. */
export function withoutRemarks(typed: string): { name: string; remark: string } {
  const plain = typed
    .replace(ENCLOSED, ' ')
    .replace(SYMBOLS, ' ')
    .replace(/ +/g, ' ')
    .trim()
    .replace(LIST_NUMBER, '');
  const secondComma = plain.indexOf(',', plain.indexOf(',') + 1);
  const starts = NUMBERED.test(plain) ? [] : [plain.search(REMARK_START), secondComma];
  const end = Math.min(plain.length, ...starts.filter((at) => at > 0));
  const remarks = [...(typed.match(ENCLOSED) ?? []), plain.slice(end)].join(' ');
  const name = plain.slice(0, end).replace(/[ ,]+$/, '');
  return name ? { name, remark: remarks.replace(ONLY_SERVICES, '') } : { name: typed, remark: '' };
}
