import { usePathname } from 'expo-router';
import { useAccount } from '@/data';
import { useFamilySpace } from '@/parts/family-space';
import { paths } from '@/parts/paths';
import { Banner } from './Banner';

/** The way back for a parent who opened the school's side, and has no student there. */
export function FamilyBanner() {
  const { closeSchoolSide } = useFamilySpace();
  const { family } = useAccount();
  if (usePathname() !== paths.caseload || family !== 'only') return null;
  return (
    <Banner icon="family" tone="accent" onPress={closeSchoolSide}>
      Back to your child’s reports
    </Banner>
  );
}
