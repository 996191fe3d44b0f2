import { format } from "date-fns/format";
import { toast } from "@/src/features/notices/notices.store";
import type { JournalEntry } from "@/src/lib/wherigo/game.types";
import { shareTextFile } from "@/src/services/share-text-file";

export const ENTRY_TITLES: Record<JournalEntry["kind"], string> = {
  message: "Message",
  question: "Question",
  answer: "Your answer",
  zone: "Location",
  note: "Note",
  error: "Script error",
};

function journalAsText(cartridgeName: string, journal: readonly JournalEntry[]): string {
  const entries = journal.map(({ at, kind, text, media }) =>
    [`${format(at, "yyyy-MM-dd HH:mm")}  ${ENTRY_TITLES[kind]}`, media !== undefined && "[picture]", text]
      .filter(Boolean)
      .join("\n"),
  );
  return `${[cartridgeName, ...entries].join("\n\n")}\n`;
}

export function shareJournal(cartridgeName: string, journal: readonly JournalEntry[]): void {
  // The name is the cartridge author's text, and must not steer where the file goes.
  const stem = cartridgeName
    .replace(/[^a-zåäö0-9]+/gi, "-")
    .slice(0, 40)
    .replace(/^-|-$/g, "");
  shareTextFile(`${stem || "cartridge"}-journal.txt`, journalAsText(cartridgeName, journal)).catch(() =>
    toast("The journal could not be shared", { tone: "danger" }),
  );
}
