import { loadCartridge, Playthrough } from "./playthrough";

const MAX_PROMPTS = 50;

/** Starts a cartridge, answers its first prompts, sends one fix, and tells what the player then sees. */
export async function playOpening(path: string, { resume = false } = {}) {
  const { program, start } = await loadCartridge(path);
  const play = new Playthrough(program, start);
  const prompts: string[] = [];
  const resumeIfAsked = () => resume && !play.problems.some(({ fatal }) => fatal) && play.resume();

  // Timers of no duration are due at once.
  play.wait(0);
  while (play.view.prompt && prompts.length < MAX_PROMPTS) {
    resumeIfAsked();
    if (!play.view.prompt) break;
    prompts.push(play.view.prompt.text);
    play.answer();
    play.wait(0);
  }
  play.moveTo(start);
  resumeIfAsked();
  return { prompts, ...play.names, errors: play.problems.map(({ details }) => details) };
}
