import { appendToPage, createPage, readMatches } from "../../models/history/matchPage";
import { COLUMN_NAMES } from "../../models/history/pageColumns";
import { checkStatsProperty } from "../support/statsCases";

const describePage = (page) => [page.header, COLUMN_NAMES.map((name) => page.getColumn(name))];

test("appending a match gives the same page as rebuilding it", () =>
  checkStatsProperty(({ history }) => {
    for (const page of history.filter(({ header }) => header.rowCount > 1)) {
      const matches = readMatches(page);
      const appendedPage = appendToPage(createPage(matches.slice(0, -1)), matches.at(-1));
      expect(describePage(appendedPage)).toEqual(describePage(page));
    }
  }));
