import { searchTasks } from '@pora/core/search/search-tasks';
import { trashTask } from '@pora/core/tasks/edit';
import { expect, it } from 'vitest';
import { NOW, plannerWith, task } from './planner-with';

const planner = plannerWith(
  task('Їжа для кота', { priority: 1 }),
  task('Купить ёлку', { status: 'done' }),
  task('Квіти', { tags: ['сім\'я'] }),
  task('Read \'Dune\' (part 2)', { notes: 'From the library\nby e-mail' }),
  task('Old cat flap'),
  () => trashTask('Old cat flap', NOW),
);

const titles = (text, filters = {}) => searchTasks(planner, { text, statuses: [], priorities: [], ...filters }).map(found => found.title);

it.each([
  ['їжа', 'Їжа для кота'],
  ['КОТА', 'Їжа для кота'],
  ['кот їж', 'Їжа для кота'],
  ['елк', 'Купить ёлку'],
  ['#Сімʼя', 'Квіти'],
  ['сім’я квіти', 'Квіти'],
  ['dune part', 'Read \'Dune\' (part 2)'],
  ['mail libr', 'Read \'Dune\' (part 2)'],
])('"%s" finds "%s"', (text, title) => {
  expect(titles(text)).toEqual([title]);
});

it.each(['ота', 'кота dune', 'flap', '.*'])('"%s" finds nothing', (text) => {
  expect(titles(text)).toEqual([]);
});

it('filters by status and priority, and puts open tasks first', () => {
  expect(titles('к')).toEqual(['Їжа для кота', 'Квіти', 'Купить ёлку']);
  expect(titles('к', { statuses: ['done'] })).toEqual(['Купить ёлку']);
  expect(titles('', { priorities: [1] })).toEqual(['Їжа для кота']);
});
