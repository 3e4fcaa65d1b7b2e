import type { Change } from '../model/changes';
import type { OutboxEntry, Shelf } from './device-storage';
import { LIMITS } from '../model/limits';
import { compareText } from '../tasks/order';
import { itemsOn } from './device-storage';

/** Cuts `items` into runs that each fit in one push. */
function* pushSized<Item>(items: Iterable<Item>, changesIn: (item: Item) => Change[]): Generator<Item[], undefined> {
  let run: Item[] = [];
  let count = 0;
  let characters = 0;
  for (const item of items) {
    const changes = changesIn(item);
    const size = JSON.stringify(changes).length;
    if (run.length > 0 && (count + changes.length > LIMITS.changesPerPush || characters + size > LIMITS.pushCharacters)) {
      yield run;
      [run, count, characters] = [[], 0, 0];
    }
    run.push(item);
    count += changes.length;
    characters += size;
  }
  if (run.length > 0)
    yield run;
}

/** Changes that the server has not acknowledged, oldest first. */
export class Outbox {
  private entries: OutboxEntry[] = [];
  /** Keys of the acknowledged entries that are still on the shelf. */
  private readonly sent = new Set<string>();
  private lastPosition = 0;

  constructor(private readonly shelf: Shelf<OutboxEntry>, private readonly newId: () => string) {}

  get size(): number {
    return this.entries.reduce((sum, entry) => sum + entry.changes.length, 0);
  }

  changes(): Change[] {
    return this.entries.flatMap(entry => entry.changes);
  }

  /**
   * Takes in what an earlier run or another tab stored, and returns it. An entry that another tab has sent
   * stays here until this one sends it too, which does no harm and brings back the records it changed.
   */
  adoptStored(): Change[] {
    const known = new Set(this.entries.map(entry => entry.key));
    const found = itemsOn(this.shelf, this.shelf.keys().filter(key => !known.has(key) && !this.sent.has(key)));
    if (found.length > 0)
      this.entries = [...this.entries, ...found].sort((a, b) => compareText(a.key, b.key));
    this.lastPosition = Math.max(this.lastPosition, Number.parseInt(found.at(-1)?.key ?? '0', 10));
    return found.flatMap(entry => entry.changes);
  }

  /** Stores all of the changes, or throws and stores none. */
  add(changes: Change[]): void {
    const added = [...pushSized(changes, change => [change])]
      .map(run => ({ key: `${String(++this.lastPosition).padStart(10, '0')}-${this.newId()}`, changes: run }));
    try {
      added.forEach(entry => this.shelf.put(entry));
    }
    catch (error) {
      added.forEach(entry => this.shelf.remove(entry.key));
      throw error;
    }
    this.entries.push(...added);
  }

  nextPush(): OutboxEntry[] {
    return pushSized(this.entries, entry => entry.changes).next().value ?? [];
  }

  acknowledge(entries: OutboxEntry[]): void {
    entries.forEach(entry => this.sent.add(entry.key));
    this.entries = this.entries.filter(entry => !this.sent.has(entry.key));
  }

  discardSent(): void {
    this.sent.forEach(key => this.shelf.remove(key));
    this.sent.clear();
  }
}
