/* eslint-disable @typescript-eslint/no-require-imports -- the importer is loaded on first use */
import { addEventListener, getInitialURL } from "expo-linking";
import { toast } from "@/src/features/notices/notices.store";
import { isPlaying, navigationRef } from "@/src/navigation/routes";

const isFree = () => navigationRef.isReady() && !isPlaying();

const untilFree = () =>
  new Promise<void>((resolve) => {
    const check = () => {
      if (!isFree()) return;
      stops.forEach((stop) => stop());
      resolve();
    };
    const stops = [navigationRef.addListener("ready", check), navigationRef.addListener("state", check)];
    check();
  });

async function receive(url: string | null) {
  if (!url || !/^(file|content):/.test(url)) return;
  // The file could replace the very cartridge that is being played.
  if (isPlaying()) toast("The file will be imported when you leave the game");
  await untilFree();
  navigationRef.navigate("Tabs", { screen: "Cartridges" }, { pop: true });
  const { importOutsideFile }: typeof import("./cartridges.actions") = require("./cartridges.actions");
  await importOutsideFile(url);
}

/** Imports the files that other apps open in this one, also the one that started it. Returns how to stop. */
export function watchIncomingFiles(): () => void {
  void getInitialURL().then(receive);
  const subscription = addEventListener("url", ({ url }) => void receive(url));
  return () => subscription.remove();
}
