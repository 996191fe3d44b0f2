import { ResultArea, ResultRow } from "@/src/components/tools/result-area";
import { Banner } from "@/src/components/ui/banner";
import { Group } from "@/src/components/ui/group";
import { UNKNOWN_CHARACTER } from "@/src/lib/morse/alphabet";

const LONGEST_LARGE_TEXT = 200;
const MOST_CODES_LISTED = 5;

interface MorseResultProps {
  text: string;
  hint: string;
  error?: string;
  unknownCodes?: string[];
  /** A screen reader must keep quiet while the microphone would hear it. */
  silent?: boolean;
}

export function MorseResult({ text, hint, error, unknownCodes = [], silent }: MorseResultProps) {
  const listed = unknownCodes.slice(0, MOST_CODES_LISTED).map((code) => code.slice(0, 12));
  return (
    <ResultArea spoken={silent ? undefined : text} hint={hint} error={error}>
      {text !== "" && !error && (
        <>
          <Group>
            <ResultRow main={text.length <= LONGEST_LARGE_TEXT} label="Text" value={text} />
          </Group>
          {text.includes(UNKNOWN_CHARACTER) && (
            <Banner
              tone="warning"
              title={`${UNKNOWN_CHARACTER} marks a code that is not Morse`}
              detail={listed.length > 0 ? `Check the spaces in ${listed.join("  ")}` : undefined}
            />
          )}
        </>
      )}
    </ResultArea>
  );
}
