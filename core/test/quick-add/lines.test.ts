import { expect, it } from 'vitest';
import { parseQuickAdd } from '../../src/quick-add';
import { LINES } from './labelled-lines';

it.each(LINES)('$file: $text', ({ text, options, expected }) => {
  expect(parseQuickAdd(text, options)).toMatchObject(expected);
});
