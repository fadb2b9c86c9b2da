import {setImmediate} from 'node:timers/promises';

/** Calls `compute` once the pending `query` is sent, so that it runs while PostgreSQL works. */
export function computeDuringQuery<QueryResult, Result>(
  query: Promise<QueryResult>,
  compute: () => Result,
): Promise<[QueryResult, Result]> {
  return Promise.all([query, setImmediate().then(compute)]);
}

/** Passes each row of pages 0, 1, 2… to `handleRow`, until a page is empty. */
export async function readPages<Row>(
  loadPage: (pageIndex: number) => Promise<Row[]>,
  handleRow: (row: Row) => void,
): Promise<void> {
  let nextRows = await loadPage(0);
  for (let pageIndex = 1; nextRows.length > 0; pageIndex++) {
    const rows = nextRows;
    [nextRows] = await computeDuringQuery(loadPage(pageIndex), () =>
      rows.forEach(handleRow),
    );
  }
}
