// What is stored was checked as it was written, and is not checked again.
import { shelve, type Book, type Shelf } from '@kesedar/core/book';
import { replayAhead, type Transaction } from '@kesedar/core/portfolio';
import { ENTITIES, type Entity, type RecordVersion } from '@kesedar/core/record';
import { chunk } from 'es-toolkit';
import { DEFAULT_SETTINGS } from './defaultSettings';
import type { Settings } from './settings';
import type { Reader, ReadRow } from './statements';

export interface Device extends Shelf {
  settings: Settings;
}

type Lists = Partial<Record<Entity, string | readonly unknown[]>>;

const PAGE_SIZE = 5000;

// Records as one JSON list. The envelope comes last, to win over a copy among the fields.
const LIST = `'[' || ifnull(group_concat(
  iif(data = '{}', '{', substr(data, 1, length(data) - 1) || ',')
  || '"id":' || json_quote(id) || ',"updatedAt":"' || updated_at || '"}'), '') || ']'`;

// With the plus, SQLite reads in file order, which is faster than through its index.
const TRANSACTIONS_AFTER = `
  select max(place), count(*), ${LIST} from (
    select rowid as place, id, updated_at, data from records
    where rowid > ? and +entity = 'Transaction' and not deleted and not unread
    order by rowid limit ${PAGE_SIZE})`;

// Each other entity's name and then its list, a line each. JSON holds no line break.
const ALL_ELSE = `select
  (select group_concat(entity || char(10) || list, char(10)) from (
    select entity, ${LIST} as list from records
    where +entity <> 'Transaction' and not deleted and not unread group by +entity)),
  (select json_group_array(json_object(
    'entity', entity, 'id', id, 'updatedAt', updated_at, 'deleted', json('false'), 'data', json(data)))
    from records where unread = 1),
  (select data from settings)`;

/** Each page is parsed, and at last all are replayed, while SQLite reads what comes next. */
async function readAll(transactionsAfter: ReadRow, allElse: ReadRow) {
  let transactions: readonly Transaction[] = [];
  let next = transactionsAfter([0]);
  for (let isFull = true; isFull;) {
    const [place, count, list] = (await next) as [number, number, string];
    isFull = count === PAGE_SIZE;
    next = isFull ? transactionsAfter([place]) : allElse([]);
    transactions = transactions.concat(JSON.parse(list) as Transaction[]);
  }
  replayAhead(transactions);

  const [lines, unread, settings] = (await next) as [string | null, string, string];
  const lists = Object.fromEntries(chunk(lines?.split('\n') ?? [], 2)) as Lists;
  return {
    book: bookOf({ ...lists, Transaction: transactions }),
    unread: JSON.parse(unread) as RecordVersion[],
    settings: JSON.parse(settings) as Partial<Settings>,
  };
}

/** A list is parsed when it is first used: the total need not wait for a card's spends. */
function bookOf(lists: Lists) {
  const book = {} as Book;
  for (const entity of ENTITIES) {
    function get() {
      const list = lists[entity] ?? '[]';
      return typeof list === 'string' ? (lists[entity] = JSON.parse(list) as unknown[]) : list;
    }
    Object.defineProperty(book, entity, { enumerable: true, get });
  }
  return book;
}

export async function readStored({ withQueries }: Reader): Promise<Device> {
  const { book, unread, settings } = await withQueries([TRANSACTIONS_AFTER, ALL_ELSE], readAll);
  return {
    // What could not be read is tried again at each launch, since the app may have been updated.
    ...(unread.length > 0 ? shelve({ book, unread: [] }, unread) : { book, unread }),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}
