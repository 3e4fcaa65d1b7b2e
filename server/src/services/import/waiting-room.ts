import pLimit from 'p-limit';
import { FILE_LIMITS, FileRefused, MEGABYTE } from './refusal';

const BYTES_A_USER = (FILE_LIMITS.backupMegabytes + FILE_LIMITS.megabytes) * MEGABYTE;
const BYTES_IN_ALL = 2 * BYTES_A_USER;

type Place = { userId: string; bytes: number; turn?: Promise<unknown> };

const sizeOf = (places: Place[]): number => places.reduce((sum, place) => sum + place.bytes, 0);

/**
 * Bounds the disk and memory that imports take in one process: files are received side by side, up to a total size,
 * and imported one at a time. No user can take up all the room, or more than one place in the line.
 */
export class WaitingRoom {
  private readonly places = new Set<Place>();
  private readonly line = pLimit(1);

  enter(userId: string): Place {
    const place = { userId, bytes: 0 };
    this.places.add(place);
    return place;
  }

  hold(place: Place, bytes: number): void {
    place.bytes = bytes;
    if (sizeOf([...this.places]) > BYTES_IN_ALL || sizeOf(this.placesOf(place.userId)) > BYTES_A_USER)
      throw new FileRefused('busy');
  }

  inTurn<Result>(place: Place, work: () => Promise<Result>): Promise<Result> {
    const turn = Promise.allSettled(this.placesOf(place.userId).map(earlier => earlier.turn)).then(() => this.line(work));
    place.turn = turn;
    return turn;
  }

  leave(place: Place): void {
    this.places.delete(place);
  }

  private placesOf(userId: string): Place[] {
    return [...this.places].filter(place => place.userId === userId);
  }
}
