import { recordTrials, signIn, teacherOfSam } from '../journeys/steps';

import { expect, test } from './fixtures';

const select = (input, start, end) =>
  input.evaluate(
    (element, range) => {
      element.focus();
      element.setSelectionRange(...range);
      document.dispatchEvent(new Event('selectionchange'));
    },
    [start, end],
  );

async function openEditor(teacher) {
  await teacher.press(/^Reads 20 words/);
  await teacher.press('Edit goal');
}

test('Bold and Italic style the selection, by button and by key, with the result in view', async ({
  newPerson,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Add goal');
  const goal = teacher.input('Goal');
  await goal.fill('Solves 3 * 4 * 5 with <b>blocks</b> alone');
  await select(goal, 0, 6);
  await teacher.press('Bold');
  await expect(goal).toHaveValue('**Solves** 3 * 4 * 5 with <b>blocks</b> alone');
  await teacher.press('Italic');
  await expect(goal).toHaveValue('***Solves*** 3 * 4 * 5 with <b>blocks</b> alone');
  expect(await teacher.styleOf('Solves')).toEqual({ bold: true, italic: true });
  await teacher.see('Solves 3 * 4 * 5 with <b>blocks</b> alone');

  await goal.press('ControlOrMeta+End');
  await goal.press('ControlOrMeta+i');
  await expect(goal).toHaveValue('***Solves*** 3 * 4 * 5 with <b>blocks</b> *alone*');
});

test('objectives are added, reordered, edited and removed', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await openEditor(teacher);
  for (const [index, text] of ['Reads 15 words', 'Reads 10 words', 'A slip'].entries()) {
    await teacher.press('Add objective');
    await teacher.type(`Text of objective ${index + 1}`, text);
  }
  await teacher.press('Move objective 2 up');
  await teacher.press('Remove objective 3');
  await teacher.type('Text of objective 1', 'Reads 12 words');
  await teacher.type('Target of objective 2', '120');
  await teacher.press('Save goal');
  await expect(teacher.input('Target of objective 2')).toHaveAccessibleDescription(
    'Enter a number from 0 to 100.',
  );
  await expect(teacher.input('Target of objective 2')).toBeFocused();
  await teacher.type('Target of objective 2', '70%');
  await teacher.press('Save goal');
  await teacher.control('Edit goal').waitFor();
  await expect(teacher.page.getByText(/^(Reads 1\d words|A slip)$/).filter({ visible: true })).toHaveText([
    'Reads 12 words',
    'Reads 15 words',
  ]);
});

test('a folded field with an error is opened, and the measure locks once there are entries', async ({
  newPerson,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await recordTrials(teacher, 7);
  await openEditor(teacher);
  await teacher.see('The measure can’t change once a goal has entries.');
  await teacher.notSee('Percent');
  await teacher.press('More options');
  await teacher.type('Target reached in', '5');
  await teacher.press('More options');
  await teacher.press('Save goal');
  await expect(teacher.input('Target reached in')).toHaveAccessibleDescription('This can’t be more than 3.');
});

test('the later of two edits is told, and keeps its draft', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await openEditor(teacher);
  await teacher.type('Target', '85');

  const atHome = await newPerson({ email: teacher.email });
  await atHome.page.goto(teacher.page.url());
  await signIn(atHome);
  await atHome.type('Target', '90');
  await atHome.press('Save goal');
  await atHome.see('Goal saved');

  await teacher.press('Save goal');
  await teacher.see(/changed somewhere else/);
  await expect(teacher.input('Target')).toHaveValue('85');
  await teacher.press('Save mine');
  await teacher.see('85%');
});

test('a goal that does not say which way is better asks, and past scores keep their unit', async ({
  newPerson,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Add goal');
  await teacher.type('Goal', 'Starts work');
  await teacher.press(/^Number/);
  await teacher.type('Unit', 'minutes');
  await teacher.type('Target', '2');
  await teacher.press('Save goal');
  await teacher.see(/^Choose whether higher or lower is better/);
  await teacher.press('Lower is better');
  await teacher.press('Save goal');
  await teacher.press(/^Starts work/);
  await teacher.see('Lower is better');
  await teacher.press('Record progress');
  await teacher.type('Score', '9');
  await teacher.input('Score').press('Enter');

  await teacher.press('Edit goal');
  await teacher.type('Unit', 'min');
  await teacher.press('Save goal');
  await expect(teacher.input('Unit')).toHaveAccessibleDescription(/^This goal has entries/);
  await teacher.press(/^It is the same unit/);
  await teacher.press('Save goal');
  await teacher.control('Edit goal').waitFor();
});
