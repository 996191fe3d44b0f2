import { ResultArea, ResultRow } from "@/src/components/tools/result-area";
import { ToolPage } from "@/src/components/tools/tool-page";
import { Banner } from "@/src/components/ui/banner";
import { Field } from "@/src/components/ui/field";
import { Group } from "@/src/components/ui/group";
import { useTool, type ToolForm } from "@/src/features/tools/tools.hooks";
import { valueOfText, type WordValue } from "@/src/lib/ciphers/word-value";

const FORM: ToolForm<"text"> = { id: "word-value", blank: { text: "" }, example: { text: "Öljy" } };

const MOST_TERMS_SHOWN = 30;

function workedSum({ word, values, sum }: WordValue): string {
  const showsTerms = values.length > 1 && values.length <= MOST_TERMS_SHOWN;
  return showsTerms ? `${word}: ${values.join(" + ")} = ${sum}` : `${word}: ${sum}`;
}

export function WordValueView() {
  const tool = useTool(FORM);
  const { words, sum, digitSum, digitalRoot, lettersNotCounted } = valueOfText(tool.inputs.text);
  const hasWords = words.length > 0;
  return (
    <ToolPage
      tool={tool}
      example="A is 1, B is 2 and so on to Z, 26. Then come Å 27, Ä 28 and Ö 29, so Öljy is 29 + 12 + 10 + 25 = 76. A digit counts as itself."
    >
      <Field label="Text" multiline value={tool.inputs.text} onChangeText={(text) => tool.set({ text })} />
      <ResultArea spoken={hasWords ? `Sum ${sum}` : undefined} hint="Type a word or a sentence.">
        {hasWords && (
          <>
            {lettersNotCounted.length > 0 && (
              <Banner
                tone="warning"
                title={`Not counted: ${lettersNotCounted.join(" ")}`}
                detail="Only A–Z, Å, Ä and Ö have a value."
              />
            )}
            <Group>
              <ResultRow main label="Sum" value={String(sum)} />
              <ResultRow label="Digit sum" value={String(digitSum)} />
              <ResultRow label="Digital root" value={String(digitalRoot)} />
              <ResultRow label="Each word" value={words.map(workedSum).join("\n")} />
            </Group>
          </>
        )}
      </ResultArea>
    </ToolPage>
  );
}
