export type Unit = 'minute' | 'hour' | 'day' | 'workday' | 'week' | 'fortnight' | 'month' | 'quarter' | 'year';
/** `tonight` is the English night, which begins with the evening. */
export type DayPart = 'morning' | 'lunch' | 'afternoon' | 'evening' | 'tonight' | 'night' | 'smallHours';
export type Ordinal = 'ordinal' | 'dateOrdinal' | 'hourOrdinal';
/** The kinds of preposition that can begin a deadline. */
export type Lead = 'at' | 'on' | 'by' | 'until' | 'from' | 'for';

type Values = {
  number: number;
  /** A count that is no numeral: "a couple of", "полтора". */
  amount: number;
  /** Any ordinal; one in a form that can be a day of the month; one in a form that can be an hour. */
  ordinal: number;
  dateOrdinal: number;
  hourOrdinal: number;
  /** What turns digits into an ordinal: the "th" of "5th". */
  ending: Ordinal;
  unit: Unit;
  frequency: Unit;
  /** Days from today. */
  nearDay: number;
  weekday: number;
  weekdayPlural: number;
  month: number;
  /** A month that may stand before its day. */
  leadingMonth: number;
  /** The "в марте" of "первый вторник в марте". */
  inMonth: number;
  /** "EOM". */
  endOfPeriod: Unit;
  which: 'this' | 'coming' | 'next';
  edge: 'start' | 'middle' | 'end';
  meridiem: 'am' | 'pm';
  namedHour: number;
  /** Minutes in "half" and "quarter". */
  clockFraction: number;
  /** "in the evening"; the "evening" of "Friday evening"; the "вечера" of "7 вечера"; "tonight"; "nightly". */
  part: DayPart;
  partNoun: DayPart;
  partOfHour: DayPart;
  partOfToday: DayPart;
  partEachDay: DayPart;
};

type DayWord = 'article' | 'of' | 'inPeriod' | 'whenCase' | 'last' | 'afterNext' | 'weekend' | 'dateWord' | 'century' | 'yearWord' | 'endOfDay';
type ClockWord = 'atOnly' | 'after' | 'between' | 'hourWord' | 'exactly' | 'early' | 'past' | 'to' | 'toward' | 'without';
type SpanWord = 'in' | 'inOrFor' | 'fromNow' | 'countedFrom' | 'andAHalf' | 'unitsOf' | 'spanEnd' | 'relativeTo';
type RepeatWord = 'every' | 'once' | 'other' | 'onEach' | 'workdays' | 'weekends' | 'partPlural' | 'except' | 'lasting' | 'fromDone';
type Joiner = 'and' | 'or' | 'through';
type TitleWord = 'remind' | 'please' | 'remindOf' | 'abbreviation';

/** Words around a would-be deadline that tell whether it is one. */
type ContextWord
  /** A fixed expression, never a deadline: "Black Friday". */
  = | 'idiom'
  /** What follows describes a noun: "the Friday report". */
    | 'determiner'
  /** What follows is a topic or in the past: "notes from Monday". */
    | 'topic'
  /** Starts a new part of the sentence, so what precedes does not describe or count it. */
    | 'link' | 'verb' | 'person'
  /** A noun that a weekday describes even at the start of a line: "Sunday roast". */
    | 'weekdayThing'
  /** The number before it is a quantity. */
    | 'measure'
  /** The number after it is a reference, a version, a ratio, an address or an operand. */
    | 'label' | 'product' | 'ratio' | 'street' | 'arithmetic'
  /** Ends an address that began with a number. */
    | 'streetEnd'
  /** The capitalised word after it is a name: "кафе Пятница". */
    | 'named'
  /** The period after it is what it covers: "звіт за тиждень". */
    | 'account'
  /** The days after it are asked about: "check if they open on Sundays". */
    | 'whether'
  /** The days after it are an old and a new one: "move it from 3 to 5 May". */
    | 'moving'
  /** Is done once, so a span after it is a limit: "оплатить в течение недели". */
    | 'oneOff'
  /** Is never numbered, so a number after it can be an hour: "dentist 9 tomorrow morning". */
    | 'appointment'
  /** Opens a line whose hour is in the evening: "Dinner at 7". */
    | 'eveningEvent';

type Marker = Lead | DayWord | ClockWord | SpanWord | RepeatWord | Joiner | TitleWord | ContextWord;

export type Sense = keyof Values | Marker;
export type ValueOf<S extends Sense> = S extends keyof Values ? Values[S] : true;

/**
 * Each string lists spellings, separated by commas. `(a|b|)` stands for each of its choices. A final `.` marks
 * an abbreviation (typed with or without the dot), `?` a word that often means something else, and `~` a prefix
 * that is written together with the next word.
 */
export type Lexicon = { [S in keyof Values]?: Partial<Record<Values[S], string>> } & { [S in Marker]?: string };

export function countFrom(first: number, spellings: string[]): Record<number, string> {
  return Object.fromEntries(spellings.map((each, index) => [first + index, each]));
}

export function inflect(stems: Record<number, string>, ...endings: string[]): Record<number, string> {
  return Object.fromEntries(Object.entries(stems).map(([value, stem]) => [value, endings.map(ending => stem + ending).join(',')]));
}
