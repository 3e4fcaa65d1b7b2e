import type { Instant, Time } from '@pora/core/model/records';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

export const INSTANT_TYPE = 'timestamp (3) with time zone';
export const WALL_TIME_TYPE = 'time';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  fromDriver: value => new Date(value).toISOString(),
});

export const wallTime = customType<{ data: Time; driverData: string }>({
  dataType: () => WALL_TIME_TYPE,
  fromDriver: value => value.slice(0, 5),
});

export function isOneOf(column: AnyPgColumn, values: readonly (string | number)[]): SQL {
  return sql`${column} in ${[...values]}`.inlineParams();
}

export function lengthWithin(column: AnyPgColumn, min: number, max: number): SQL {
  return sql`char_length(${column}) between ${min} and ${max}`.inlineParams();
}
