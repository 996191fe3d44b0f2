import { playScript } from "./testing/inline";

const message = (text) =>
  `Wherigo.MessageBox { Text = "${text}", Callback = function(button) log("${text}", button) end }\n`;
const input = (fields) =>
  `ask = Wherigo.ZInput { Cartridge = cart, Text = "Well?", ${fields} }
   function ask:OnGetInput(answer) got = answer log(type(answer), answer) end
   Wherigo.GetInput(ask)\n`;
const journalOf = (play) => play.view.journal.map(({ kind, text }) => `${kind} ${text}`);

test("a message's callback gets the button's number, once", () => {
  const play = playScript(`Wherigo.ZMedia(cart) Wherigo.MessageBox {
    Text = "One<BR>\\ntwo &amp; kolmé", Media = Wherigo.ZMedia(cart), Buttons = { "Kyllä", "Ei", "Third" }, Callback = log }`);
  const { prompt } = play.view;
  expect(prompt).toMatchObject({ text: "One\ntwo & kolmé", media: 2, buttons: ["Kyllä", "Ei"] });
  for (const answer of [2, -1, 0.5, "Ei", 1, 0]) play.send({ type: "answer", promptId: prompt.id, answer });
  expect(play.newLines()).toEqual(["Button2"]);
  expect(play.view.journal).toMatchObject([{ media: 2 }, { kind: "answer", text: "Ei" }]);
});

test("a dialog's pages each have their own id", () => {
  const play = playScript(
    `Wherigo.Dialog { { Text = "A" }, { Media = Wherigo.ZMedia(cart) }, { Text = 3 } }`,
  );
  const first = play.view.prompt;
  play.answer();
  play.send({ type: "answer", promptId: first.id, answer: 0 });
  expect(play.view.prompt).toMatchObject({ text: "", media: 1, buttons: ["OK"] });
  expect(play.readMessages()).toEqual(["", "3"]);
});

test("a page's Action runs once the page is read, and what it shows costs no page", () => {
  const play = playScript(`Wherigo.Dialog {
    { Text = "A", Action = function() log "A" end },
    { Text = "B", Action = function() Wherigo.MessageBox { Text = "Aside" } end },
    { Text = "C" } }`);
  expect(play.newLines()).toEqual([]);
  play.answer();
  expect(play.newLines()).toEqual(["A"]);
  play.resume();
  expect(play.readMessages()).toEqual(["B", "Aside", "C"]);
});

test("typed text arrives trimmed, as UTF-8 bytes", () => {
  const play = playScript(`${input(`InputType = "Text"`)} button("Bytes", function() log(#got) end)`);
  play.answer(" lo\u0308yly ");
  play.tap("Bytes");
  expect(play.newLines()).toEqual(["string löyly", "6"]);
  expect(journalOf(play)).toEqual(["question Well?", "answer löyly"]);
});

test("a choice delivers its original bytes, as they were when it was asked", () => {
  const play = playScript(`${input(`InputType = "MultipleChoice", Choices = { "x", "a&amp;\\228" }`)}
    ask.Choices[2] = "changed" button("Same", function() log(got == "a&amp;\\228") end)`);
  play.resume();
  play.answer(1);
  play.tap("Same");
  expect(play.newLines().at(-1)).toBe("true");
});

test.each(["True", "False"])("TrueFalse delivers the boolean %s", (label) => {
  const play = playScript(input(`InputType = "TrueFalse"`));
  play.answer(label);
  expect(play.newLines()).toEqual([`boolean ${label.toLowerCase()}`]);
});

test("a choice with nothing to choose takes text, and so traps nobody", () => {
  expect(playScript(input(`InputType = "MultipleChoice"`)).view.prompt.kind).toBe("text");
});

describe("displacement", () => {
  test("a message's callback gets nil after the handler, and an input gets nothing", () => {
    const play = playScript(`${message("First")} ${input("")} ${message("Last")} log("handler ended")`);
    expect(play.newLines()).toEqual(["handler ended", "First nil"]);
    expect(play.view.prompt.text).toBe("Last");
  });

  test("pages that were never reached are in the journal", () => {
    const play = playScript(`Wherigo.Dialog { { Text = "A" }, { Text = "B" } } ${message("C")}`);
    expect(journalOf(play)).toEqual(["message A", "message B", "message C"]);
  });

  test("a screen closes the prompt, unless it is the detail of an invisible object", () => {
    const play = playScript(`${message("Open")}
      local ghost = item("Ghost", Player, { Visible = false })
      button("Ghost", function() Wherigo.ShowScreen(Wherigo.DETAILSCREEN, ghost) end)
      button("Tasks", function() Wherigo.ShowScreen(Wherigo.TASKSCREEN) end)`);
    expect(play.tap("Ghost")).toEqual([]);
    expect(play.view.prompt.text).toBe("Open");
    expect(play.tap("Tasks")).toEqual([{ type: "screen", screen: "tasks" }]);
    expect(play.view.prompt).toBeUndefined();
    expect(play.newLines()).toEqual(["Open nil"]);
  });

  test("a callback that shows its message again even when cancelled comes to rest", () => {
    const play = playScript(
      `function nag() Wherigo.MessageBox { Text = "Nag", Callback = nag } end nag() nag()`,
    );
    expect(play.problems).toEqual([]);
    expect(play.view.prompt.text).toBe("Nag");
    expect(journalOf(play)).toEqual(["message Nag"]);
  });
});

describe("across a save", () => {
  test("what OnRestore shows comes first, then the saved question, however often the game is resumed", () => {
    const play = playScript(
      `${input("")} function cart:OnRestore() Wherigo.MessageBox { Text = "Back" } end`,
    );
    play.resume();
    play.resume();
    expect(play.readMessages()).toEqual(["Back"]);
    play.answer("yes");
    expect(play.newLines()).toEqual(["string yes"]);
    expect(play.view.prompt).toBeUndefined();
  });

  test("a question that OnRestore asks again is asked once", () => {
    const play = playScript(`${input("")} function cart:OnRestore() Wherigo.GetInput(ask) end`);
    play.resume();
    play.answer("yes");
    expect(play.view.prompt).toBeUndefined();
  });

  test("what OnSync shows does not cost the open message", () => {
    const play = playScript(
      `${message("Story")} function cart:OnSync() Wherigo.MessageBox { Text = "Saved" } end`,
    );
    play.resume({ sync: true });
    expect(play.readMessages()).toEqual(["Saved", "Story"]);
    expect(play.newLines()).toEqual(["Story Button1"]);
  });
});
