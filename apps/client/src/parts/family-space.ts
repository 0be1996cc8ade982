import { useAccount, useDraft, useDrafts } from '@/data';

const WORKS_IN_SCHOOL = 'works-in-school';

/** Whether the app is a parent's reports and nothing else. A parent who also works in a school can open the rest. */
export function useFamilySpace() {
  const drafts = useDrafts();
  const worksInSchool = useDraft<true>(WORKS_IN_SCHOOL);
  const { family, plan } = useAccount();
  return {
    isFamilyOnly: family === 'only' && !worksInSchool,
    /** Someone who subscribed before becoming a parent must still be able to cancel. */
    hasSubscribed: plan !== null && plan !== 'license',
    openSchoolSide: () => drafts.set(WORKS_IN_SCHOOL, true),
    closeSchoolSide: () => drafts.remove(WORKS_IN_SCHOOL),
  };
}
