// PostgreSQL keeps a statement's plan, or a foreign key's, from when the table may have looked very different.
import { expect, it } from 'vitest';
import { benchEdits } from '../../test/bench/data';
import { todayText } from '../src/services/messages/today-text';
import { useWorld } from './use-world';

const GROWING = ['tasks', 'task_tags', 'habit_checks', 'reminders'];
const SYNC_STATEMENTS = '^(select_(wanted|page|named)|upsert|\\w+_account|\\w+_task_reminders|list_(overdue|due|habits)|count_completed|claim_)';

const world = useWorld();
const statements = new Map();

/** The look-ups that PostgreSQL runs on one side of each foreign key. */
function foreignKeyLookups(relation, keys) {
  return `select conname as name, cardinality(${keys}) as parameters, format('select from only %s where %s for key share', ${relation}::regclass,
      (select string_agg(format('$%s = %I', place, attname), ' and ') from unnest(${keys}) with ordinality as key(number, place)
        join pg_attribute on attrelid = ${relation} and attnum = number)) as statement
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace and cardinality(conkey) > 1`;
}
const CHECKS = foreignKeyLookups('confrelid', 'confkey');
const CASCADES = foreignKeyLookups('conrelid', 'conkey');

/** A scan that reads a whole table, a whole index or a whole account. */
function wideScans(node, leadingColumns, table = node['Relation Name']) {
  const condition = node['Index Cond'] ?? '';
  const isWide = node['Index Name']
    ? !condition.includes(`(${leadingColumns[node['Index Name']]} `) || /^\(user_id = \$\d+\)$/.test(condition)
    : node['Node Type'] === 'Seq Scan';
  return [
    ...isWide && GROWING.includes(table) ? [`${node['Index Name'] ?? table} ${condition}`] : [],
    ...(node.Plans ?? []).flatMap(child => wideScans(child, leadingColumns, child['Relation Name'] ?? table)),
  ];
}

async function findWideScans(lookups) {
  const pool = world.deps.db.$client;
  const clients = await Promise.all(Array.from({ length: pool.totalCount }, () => pool.connect()));
  const prepared = await Promise.all(clients.map(each =>
    each.query('select name, statement, cardinality(parameter_types) as parameters from pg_prepared_statements where name ~ $1', [SYNC_STATEMENTS])));
  const [client, ...others] = clients;
  others.forEach(each => each.release());
  [...prepared, await client.query(lookups)].flatMap(result => result.rows).forEach(row => statements.set(row.statement, row));
  const { rows: indexes } = await client.query({ text: 'select indexrelid::regclass::text, pg_get_indexdef(indexrelid, 1, true) from pg_index', rowMode: 'array' });

  const found = new Set();
  await client.query('set plan_cache_mode = force_generic_plan');
  for (const { name, statement, parameters } of statements.values()) {
    const [, { rows }] = await client.query(`prepare probe as ${statement};
      explain (format json) execute probe(${Array.from({ length: parameters }).fill('null')}); deallocate probe`);
    wideScans(rows[0]['QUERY PLAN'][0].Plan, Object.fromEntries(indexes)).forEach(scan => found.add(`${name}: ${scan}`));
  }
  client.release(true);
  expect([...statements.values()].map(each => each.name)).toEqual(expect.arrayContaining(['upsert_task', 'select_page', 'tasks_parent']));
  return [...found];
}

async function fillAccount(taskCount) {
  const user = await world.signIn();
  await user.commit(benchEdits(user.planner, taskCount, world.clock.now()));
  const task = await user.add('task', { title: 'Parent', dueDate: '2027-04-01' });
  await user.add('task', { title: 'Child', parentId: task.id });
  await user.add('habitCheck', { habitId: (await user.add('habit', { name: 'Walk' })).id, date: '2027-03-10' });
  await user.edit('task', task.id, { status: 'done' });
  await user.edit('task', task.id, { status: 'todo' });
  await todayText(world.deps, user.id);
  const deletedAt = world.clock.now();
  const link = await user.add('taskTag', { taskId: task.id, tagId: [...user.planner.tag.keys()][0] });
  await user.edit('taskTag', link.id, { deletedAt });
  await user.edit('category', [...user.planner.category.keys()].at(-1), { deletedAt });
}

async function addOneTaskAccounts(count) {
  for (let made = 0; made < count; made++)
    await (await world.signIn()).add('task', { title: 'Only', dueDate: '2027-04-01' });
}

it('plans every write and pull as index look-ups on tables that were never analysed', async () => {
  await fillAccount(0);
  expect(await findWideScans(CHECKS)).toEqual([]);
});

it.for([1, 20])('does so too when analysed with %i accounts of one task each', async (count) => {
  await world.query('delete from users');
  await addOneTaskAccounts(count);
  await world.query(`vacuum (full, analyze) ${GROWING}`);
  expect(await findWideScans(CHECKS)).toEqual([]);
});

it('does so too for a large account, and for deleting it', async () => {
  await fillAccount(2000);
  await world.query(`analyze ${GROWING}`);
  expect(await findWideScans(`${CHECKS} union all ${CASCADES}`)).toEqual([]);
});
