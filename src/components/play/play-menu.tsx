import { AppText } from "@/src/components/ui/app-text";
import { Button } from "@/src/components/ui/button";
import { Dialog } from "@/src/components/ui/dialog";
import { Group } from "@/src/components/ui/group";
import { Row, SwitchRow } from "@/src/components/ui/row";
import { PracticeSwitch } from "@/src/components/saves/practice-switch";
import { usePlayPrefs } from "@/src/features/play/play.prefs";
import type { PlaySession } from "@/src/features/play/play.session";
import { showCover, usePlay } from "@/src/features/play/play.store";

const close = () => showCover(undefined);

export function PlayMenu({ session }: { session: PlaySession }) {
  const muted = usePlayPrefs((prefs) => prefs.muted);
  const canReplay = usePlay((state) => state.canReplay);
  const completed = usePlay((state) => state.view?.completionCode !== undefined);
  const status = usePlay((state) => state.view?.statusText);
  const speaker = session.runner?.speaker;

  function setSound(on: boolean) {
    usePlayPrefs.setState({ muted: !on });
    if (!on) speaker?.stop();
  }

  return (
    <Dialog
      title="This game"
      onDismiss={close}
      actions={<Button kind="outline" label="Close" onPress={close} />}
    >
      {!!status && (
        <AppText selectable reading>
          {status}
        </AppText>
      )}
      <Group>
        <SwitchRow
          icon={muted ? "volume-mute-outline" : "volume-high-outline"}
          title="Sound"
          value={!muted}
          onChange={setSound}
        />
        {canReplay && (
          <Row
            icon="refresh"
            title="Replay the last sound"
            trailing={null}
            onPress={() => speaker?.replay()}
          />
        )}
        {session.canPractise && <PracticeSwitch onChange={(on) => session.setPractice(on)} />}
        {completed && (
          <Row icon="trophy-outline" title="Completion code" onPress={() => showCover("completion")} />
        )}
      </Group>
    </Dialog>
  );
}
