import { loadCartridge, Playthrough } from "./playthrough";

const MAX_PROMPTS = 50;

/** Starts a cartridge, answers its first prompts, sends one fix, and tells what the player then sees. */
export async function playOpening(path: string, { resume = false } = {}) {
  const { program, start } = await loadCartridge(path);
  const play = new Playthrough(program, start);
  const prompts: string[] = [];
  const resumeIfAsked = () =>
    resume && !play.problems.some(({ fatal }) => fatal) && play.resume({ sync: true });
  const isAsking = () => play.view.prompt !== undefined && prompts.length < MAX_PROMPTS;

  // Timers of no duration are due at once.
  play.wait(0);
  while (isAsking()) {
    const savedId = play.view.prompt!.id;
    resumeIfAsked();
    // What OnSync and OnRestore show comes before the saved prompt.
    for (let answeredId; answeredId !== savedId && isAsking(); play.wait(0)) {
      answeredId = play.view.prompt!.id;
      prompts.push(play.view.prompt!.text);
      play.answer();
    }
  }
  play.moveTo(start);
  resumeIfAsked();
  return { prompts, ...play.names, errors: play.problems.map(({ details }) => details) };
}
