import { act, render, waitFor } from '@testing-library/react-native';
import {
  auth,
  DataProvider,
  newId,
  useActions,
  useCaseload,
  useDraft,
  useDrafts,
  useLink,
  useRecord,
  useSession,
  useSyncStatus,
} from '@/data';
import { codeFor } from './backstage';

function SignedIn({ report, studentId }) {
  report({
    actions: useActions(),
    caseload: useCaseload(),
    student: useRecord(studentId),
    sync: useSyncStatus(),
    drafts: useDrafts(),
    timer: useDraft('timer'),
  });
  return null;
}

function Probe({ report, studentId }) {
  const session = useSession();
  report({ session });
  return session.status === 'signed-in' && <SignedIn report={report} studentId={studentId} />;
}

/** Starts the data layer without screens. The result always holds what its hooks last returned. */
export async function launch(studentId) {
  const app = {};
  const { unmount } = await render(
    <DataProvider>
      <Probe report={(values) => Object.assign(app, values)} studentId={studentId} />
    </DataProvider>,
  );
  await waitFor(() => expect(app.session.status).not.toBe('starting'));
  return Object.assign(app, { quit: unmount });
}

function Visitor({ report, secret }) {
  report({ link: useLink(secret) });
  return null;
}

/** The same for a recording link. */
export async function visitLink(secret) {
  const visit = {};
  const { unmount } = await render(
    <DataProvider>
      <Visitor report={(values) => Object.assign(visit, values)} secret={secret} />
    </DataProvider>,
  );
  await waitFor(() => expect(visit.link.status).toBe('ready'));
  return Object.assign(visit, { quit: unmount });
}

export const sevenOfTen = (iepId, goalId) => ({
  ...{
    version: 1,
    iepId,
    goalId,
    sessionId: newId(),
    measure: 'trials',
    correct: 7,
    attempts: 10,
    value: 70,
  },
  ...{ sessionDate: '2025-10-01', recordedAt: new Date().toISOString() },
});

export async function signIn(app, email) {
  await auth.requestCode({ email });
  const code = await codeFor(email);
  await act(() => auth.signInWithCode({ email, code }));
  await waitFor(() => expect(app.caseload.status).toBe('ready'));
}

/** Adds Sam with a trials goal, and returns a function that records for that goal. */
export async function addSam(app, studentId) {
  const [iepId, goalId] = [newId(), newId()];
  const iep = { id: iepId, startDate: '2025-09-08', endDate: '2026-09-07' };
  await act(async () => {
    await app.actions.saveStudent(studentId, {
      version: 1,
      firstName: 'Sam',
      lastInitial: 'K',
      grade: '3',
      iep,
    });
    await app.actions.saveGoal(studentId, goalId, {
      version: 1,
      iepId,
      text: 'Reads aloud',
      measure: 'trials',
      target: 80,
    });
  });
  return (recorder, note = null) =>
    recorder.actions.changeEntries([
      { studentId, entryId: newId(), input: { ...sevenOfTen(iepId, goalId), sdiMinutes: 15, note } },
    ]);
}
