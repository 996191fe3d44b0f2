import { useRef } from "react";
import { CoordinateResult } from "@/src/components/tools/coordinate-result";
import { FormulaNotes } from "@/src/components/tools/formula-notes";
import { LetterFields } from "@/src/components/tools/letter-fields";
import { ResultArea } from "@/src/components/tools/result-area";
import { ToolPage, type ToolPageHandle } from "@/src/components/tools/tool-page";
import { Field } from "@/src/components/ui/field";
import { useMultiCache } from "@/src/features/multi-cache/multi-cache.hooks";
import { lettersOf } from "@/src/lib/formula/reading";
import { solveTemplate } from "@/src/lib/formula/template";
import { variablesFrom } from "@/src/lib/formula/typed-values";
import { formatDmm } from "@/src/lib/geo/format";
import { SessionList } from "./session-list";

export function MultiCacheView() {
  const { tool, sessions, openId, content, edit, turnTo } = useMultiCache();
  const page = useRef<ToolPageHandle>(null);
  const { name, note, template, variables } = content;
  const result = solveTemplate(template, variablesFrom(variables));
  return (
    <ToolPage
      ref={page}
      tool={tool}
      example="Paste the listing’s formula, and fill in each letter as you find it. Letters and brackets side by side join as digits, and cs(A) is a digit sum. With A = 3 and B = 5, 29.(A+B)B0 is 29.850."
    >
      <Field
        label="Formula"
        placeholder="N 61° 29.ABC E 023° 45.(A+B)DE"
        multiline
        value={template}
        onChangeText={(text) => edit({ template: text })}
      />
      <LetterFields
        letters={lettersOf(result.uses)}
        values={variables}
        onChange={(letter, text) => edit({ variables: { ...variables, [letter]: text } })}
      />
      <ResultArea
        spoken={
          result.ok
            ? formatDmm(result.coordinate)
            : result.error.code === "empty"
              ? undefined
              : result.error.message
        }
        hint="Enter a formula. Each letter in it gets a field."
      >
        {(result.ok || result.error.code !== "empty") && (
          <>
            <FormulaNotes text={template} result={result} />
            {result.ok && <CoordinateResult coordinate={result.coordinate} name={name.trim() || undefined} />}
          </>
        )}
      </ResultArea>
      <Field
        label="Session name"
        hint="A session is saved as you type."
        autoCapitalize="sentences"
        value={name}
        onChangeText={(text) => edit({ name: text })}
      />
      <Field
        label="Note"
        multiline
        autoCapitalize="sentences"
        value={note}
        onChangeText={(text) => edit({ note: text })}
      />
      <SessionList
        sessions={sessions}
        openId={openId}
        onOpen={(id) => {
          turnTo(id);
          page.current?.scrollToTop();
        }}
      />
    </ToolPage>
  );
}
