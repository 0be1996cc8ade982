import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { plannerOf, saveCalendar, SPRING, WINTER } from '../testing/planners';
import { addStudent } from '../testing/students';
import { acceptHandover, offerHandover } from '../testing/teams';

describeServer('the school calendar', (server) => {
  test('is kept in date order; a repeat changes nothing, and a rival edit is told', async () => {
    const user = await server.signIn();
    const { body } = await user.put('/calendar', { version: 1, breaks: [WINTER] });
    expect(body).toEqual({ id: user.id, version: 1 });
    expect([await saveCalendar(user, [SPRING, WINTER], 2), await saveCalendar(user)]).toEqual(['200', '200']);
    expect([await saveCalendar(user, [], 2), await saveCalendar(user, [], 4)]).toEqual(
      Array(2).fill('409 conflict'),
    );
    expect((await plannerOf(user)).calendar).toEqual({ breaks: [WINTER, SPRING], version: 2 });
  });

  test('reaches the team of every student that its user owns, and no other', async () => {
    const sam = await addStudent(await server.signIn());
    const [max, therapist] = [await addStudent(sam.owner), await server.join(sam)];
    const [samCursor, maxCursor] = [(await sam.read(therapist)).cursor, (await max.read()).cursor];
    expect(await saveCalendar(therapist, [SPRING])).toBe('200');
    expect(await sam.read(therapist, samCursor)).toBeUndefined();
    await saveCalendar(sam.owner);
    expect((await sam.read(therapist, samCursor)).plan.breaks).toEqual([WINTER]);
    expect((await max.read(max.owner, maxCursor)).plan.breaks).toEqual([WINTER]);
    expect(await server.sqlAs(therapist)`select app.owner_breaks(${max.id}) as breaks`).toEqual([
      { breaks: [] },
    ]);
  });

  test('a hand-over switches to the new owner’s', async () => {
    const sam = await addStudent(await server.signIn());
    const [heir, aide] = [await server.join(sam), await server.join(sam)];
    await saveCalendar(sam.owner);
    await saveCalendar(heir, [SPRING]);
    await offerHandover([sam], heir);
    const { cursor } = await sam.read(aide);
    await acceptHandover([sam], heir);
    expect((await sam.read(aide, cursor)).plan.breaks).toEqual([SPRING]);
  });
});
