import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import { Group } from "@/src/components/ui/group";
import { IconButton } from "@/src/components/ui/icon-button";
import { Row } from "@/src/components/ui/row";
import { deleteSession, type FormulaSession } from "@/src/features/multi-cache/multi-cache.store";
import { ask } from "@/src/features/notices/notices.store";

const LONGEST_TITLE = 60;

function titleOf({ name, template }: FormulaSession): string {
  const title = (name.trim() || template.trim() || "Unnamed").replace(/\s+/g, " ");
  return title.length > LONGEST_TITLE ? `${title.slice(0, LONGEST_TITLE)}…` : title;
}

async function confirmDeleting(session: FormulaSession) {
  const answer = await ask({
    title: `Delete ${titleOf(session)}?`,
    message: "Its formula, values and note are removed from this device.",
    choices: [{ value: "delete", label: "Delete", danger: true }],
  });
  if (answer) deleteSession(session.id);
}

interface SessionListProps {
  sessions: FormulaSession[];
  openId: string | undefined;
  /** Without an id for a new session. */
  onOpen(id?: string): void;
}

export function SessionList({ sessions, openId, onOpen }: SessionListProps) {
  if (sessions.length === 0) return null;
  return (
    <Group title="Saved sessions">
      <Row title="New session" icon="add" tone="accent" trailing={null} onPress={() => onOpen()} />
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} isOpen={session.id === openId} onOpen={onOpen} />
      ))}
    </Group>
  );
}

function SessionRow({
  session,
  isOpen,
  onOpen,
}: Pick<SessionListProps, "onOpen"> & { session: FormulaSession; isOpen: boolean }) {
  const title = titleOf(session);
  return (
    <View style={styles.line}>
      <Row
        title={title}
        detail={`${isOpen ? "Open now · " : ""}${format(session.updatedAt, "d MMM yyyy, HH:mm")}`}
        icon={isOpen ? "folder-open" : "folder-outline"}
        trailing={null}
        style={styles.session}
        onPress={() => onOpen(session.id)}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        tone="muted"
        label={`Delete ${title}`}
        onPress={() => void confirmDeleting(session)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  session: { flex: 1 },
});
