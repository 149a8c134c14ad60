import {editTables, tableOf} from './table';

const jobOf = (number, title) => ({
  id: `job ${number}`,
  crew: number % 3,
  title,
});
const edited = (jobs, entries) => editTables({jobs}, {jobs: entries}).jobs;

test('every table keeps its own records through a long run of edits', () => {
  const first = Array.from({length: 80}, (_, number) => jobOf(number));
  const held = new Map(first.map(job => [job.id, job]));
  const history = [[tableOf([first]), first]];
  for (let turn = 0; turn < 300; turn += 1) {
    const job = jobOf((turn * 37) % 130, `Edit ${turn}`);
    const isGone = turn % 4 === 0;
    held.delete(job.id);
    if (!isGone) {
      held.set(job.id, job);
    }
    const table = edited(history.at(-1)[0], [[job.id, isGone ? null : job]]);
    expect(table.get(job.id)).toBe(held.get(job.id));
    history.push([table, [...held.values()]]);
  }
  const titles = jobs =>
    jobs
      .map(({id, title}) => `${id} ${title}`)
      .sort()
      .join();
  for (const [table, jobs] of history) {
    expect(titles(table.all)).toBe(titles(jobs));
    expect(titles(jobs.map(({id}) => table.get(id)))).toBe(titles(jobs));
    expect(titles(table.by('crew', 1))).toBe(
      titles(jobs.filter(({crew}) => crew === 1)),
    );
  }
});

test('an edit keeps its place, a new record comes last, and other groups stay the same objects', () => {
  const [one, two, three] = [1, 2, 3].map(number => jobOf(number));
  const before = tableOf([[one, two, three]]);
  const untouched = before.by('crew', 2);
  const [renamed, added] = [jobOf(1, 'Boiler'), jobOf(4)];
  const after = edited(before, [
    [added.id, added],
    [three.id, null],
    [renamed.id, renamed],
  ]);
  expect(after.all).toEqual([renamed, two, added]);
  expect(after.by('crew', 2)).toBe(untouched);
  expect(before.all).toEqual([one, two, three]);
});
