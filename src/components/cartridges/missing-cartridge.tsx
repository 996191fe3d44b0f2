import { DeadEnd } from "@/src/components/ui/dead-end";

export function MissingCartridge() {
  return (
    <DeadEnd
      tab="Cartridges"
      icon="help-circle-outline"
      title="This cartridge is not in your library"
      hint="It has been deleted, or it was imported on another device."
    />
  );
}
