import { join } from "node:path";
import fc from "fast-check";
import { destinationOf } from "@/src/lib/geo/sphere";
import { HOME, loadCartridge, Playthrough } from "./testing/playthrough";
import { makeMove, randomMoves } from "./testing/random-play";

const sample = loadCartridge(join(__dirname, "../../../assets/sample/sauna-elf.gwc"));
const begin = async (start = HOME) => new Playthrough((await sample).program, start);

function answerWrongly(play, wrong) {
  const question = play.view.prompt.text;
  play.answer(wrong);
  play.answer("Try again");
  expect(play.view.prompt.text).toBe(question);
}

/** Finishes the story from wherever it stands, with the things' commands and whatever prompt is open. */
function finish(play) {
  const has = (name) => play.listed.some((object) => object.name === name);
  const errand = (place, thing, command, answer) => {
    if (!has(place)) return;
    play.goTo(place);
    play.run(thing, command);
    if (answer) play.answer(answer);
  };
  errand("Lakeside sauna", "Väinö the sauna elf", "Talk");
  errand("Old jetty", "Norppa the seal", "Ask for water", "True");
  errand("Whispering grove", "Three trees", "Choose a tree", "Koivu, the birch");
  if (has("Birch twigs")) play.run("Birch twigs", "Tie together", "Red yarn");
  errand("Lakeside sauna", "Väinö the sauna elf", "Talk");
  play.wait(20_000);
  errand("Crooked pine", "Wooden box", "Open", "loyly");
}

test("the walkthrough, with a wrong answer to every question", async () => {
  const play = await begin();
  const walkTo = (distanceM, bearing) => play.moveTo(destinationOf(HOME, { distanceM, bearing }));
  play.answer("Let's go");
  walkTo(45, 0);
  expect(play.readMessages()[0]).toContain("Hyvää iltaa!");
  walkTo(62, 34);
  expect(play.readMessages()[0]).toContain("Blueberries");

  walkTo(90, 50);
  answerWrongly(play, "Mänty, the pine");
  play.answer("Koivu, the birch");
  play.run("Birch twigs", "Tie together", "Red yarn");
  walkTo(90, 310);
  answerWrongly(play, "False");
  play.answer("True");
  expect(play.names.inventory).toEqual(["Birch-bark map", "Bucket of water", "Blueberries", "Sauna whisk"]);

  expect(walkTo(45, 0)).toContainEqual({ type: "checkpoint" });
  play.wait(20_000);
  expect(play.effects).toContainEqual({ type: "sound", media: 14 });
  expect(play.readMessages()[1]).toContain("N 61° 29.907 E 023° 45.600");

  walkTo(105, 0);
  answerWrongly(play, "sauna");
  expect(play.view.completionCode).toBeUndefined();
  play.answer(" Löyly! ");
  expect(play.view.prompt.text).toContain("You leave your blueberries");
  expect(play.view.completionCode).toBe("HYVATLOYLYT2345");
  expect(play.view.zones).toHaveLength(4);
  expect(play.problems).toEqual([]);
});

test("the coordinates are right in the south and west too", async () => {
  const play = await begin({ lat: -33.5, lon: -70.05 });
  finish(play);
  expect(play.view.journal.map(({ text }) => text).join()).toContain("S 33° 29.943 W 070° 03.000");
});

test("the map moves a place that cannot be reached", async () => {
  const play = await begin();
  play.run("Birch-bark map", "Move the places");
  play.answer("Move them");
  play.moveTo(destinationOf(HOME, { distanceM: 45, bearing: 90 }));
  expect(play.view.prompt.text).toContain("I am Väinö");
});

test("no way of playing leads to a dead end", async () => {
  const property = fc.asyncProperty(randomMoves(90), fc.nat(90), async (moves, count) => {
    const play = await begin();
    for (const move of moves.slice(0, count)) makeMove(play, move, ["", "sauna", "löyly"]);
    finish(play);
    expect(play.problems).toEqual([]);
    expect(play.view.completionCode).toBe("HYVATLOYLYT2345");
    expect(play.view.tasks.filter(({ complete }) => complete)).toHaveLength(5);
  });
  await fc.assert(property, { seed: 6, numRuns: 40 });
});
