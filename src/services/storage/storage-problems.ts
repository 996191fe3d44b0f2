import { create } from "zustand";

export interface StorageProblem {
  kind: "damaged" | "unreadable" | "unwritten";
  /** What the record holds, in the user's words: "settings", "cartridge library". */
  subject: string;
}

/** What the user has yet to be told. Each problem stands once, however often it happens. */
export const useStorageProblems = create<readonly StorageProblem[]>(() => []);

const isSame = (a: StorageProblem, b: StorageProblem) => a.kind === b.kind && a.subject === b.subject;

export function reportStorageProblem(problem: StorageProblem): void {
  const known = useStorageProblems.getState();
  if (!known.some((other) => isSame(other, problem))) useStorageProblems.setState([...known, problem], true);
}

export function clearStorageProblem(problem: StorageProblem): void {
  const known = useStorageProblems.getState();
  const rest = known.filter((other) => !isSame(other, problem));
  if (rest.length < known.length) useStorageProblems.setState(rest, true);
}
