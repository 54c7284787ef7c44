import { type Database, getAllPages } from "../../models/database";
import type { MatchPage } from "../../models/history/MatchPage";
import { countMatches } from "../../models/history/matchHistory";
import { encodeDocument } from "./documentCodec";
import { DOCUMENT_NAMES, getDocumentKey, getPageKey, getSpareSlot } from "./keys";
import { encodePage } from "./pageCodec";
import type { Root } from "./rootCodec";
import type { Snapshot } from "./snapshot";

export interface CommitPlan {
  /** Values for spare slots. Each is encoded when its turn comes, to bound memory use. */
  writes: { key: string; encode: () => string }[];
  /** The keys that stop being live once `root` is written. */
  obsoleteKeys: string[];
  root: Root;
  pages: MatchPage[];
}

/** Orders `pages` by page number. Stored pages keep their number unless that leaves a gap. */
const assignPageNumbers = (storedPages: MatchPage[], pages: MatchPage[]): MatchPage[] => {
  const unnumberedPages = new Set(pages);
  const numberedPages = storedPages.slice(0, pages.length);
  const freeNumbers: number[] = [];
  for (let pageNumber = 0; pageNumber < pages.length; pageNumber++) {
    if (!unnumberedPages.delete(storedPages[pageNumber])) freeNumbers.push(pageNumber);
  }
  Array.from(unnumberedPages).forEach((page, index) => {
    numberedPages[freeNumbers[index]] = page;
  });
  return numberedPages;
};

export const planCommit = (snapshot: Snapshot, database: Database): CommitPlan => {
  const writes: CommitPlan["writes"] = [];
  const obsoleteKeys: string[] = [];

  const documentSlots = { ...snapshot.root.documentSlots };
  for (const name of DOCUMENT_NAMES) {
    if (database[name] === snapshot.documents[name]) continue;
    const liveSlot = documentSlots[name];
    const slot = getSpareSlot(liveSlot);
    documentSlots[name] = slot;
    writes.push({ key: getDocumentKey(name, slot), encode: () => encodeDocument(database[name]) });
    if (liveSlot) obsoleteKeys.push(getDocumentKey(name, liveSlot));
  }

  const pages = assignPageNumbers(snapshot.pages, getAllPages(database));
  const liveSlots = snapshot.root.pageSlots;
  const pageSlots = liveSlots.slice(0, pages.length);
  for (let pageNumber = 0; pageNumber < pages.length; pageNumber++) {
    const page = pages[pageNumber];
    if (page === snapshot.pages[pageNumber]) continue;
    const liveSlot = liveSlots[pageNumber];
    pageSlots[pageNumber] = getSpareSlot(liveSlot);
    writes.push({
      key: getPageKey(pageNumber, pageSlots[pageNumber]),
      encode: () => encodePage(page),
    });
    if (liveSlot) obsoleteKeys.push(getPageKey(pageNumber, liveSlot));
  }
  for (let pageNumber = pages.length; pageNumber < liveSlots.length; pageNumber++) {
    obsoleteKeys.push(getPageKey(pageNumber, liveSlots[pageNumber]));
  }

  const root = { isErasing: false, documentSlots, pageSlots, matchCount: countMatches(pages) };
  return { writes, obsoleteKeys, root, pages };
};
