import { displayText } from "./text";

const utf8 = (text) => Buffer.from(text).toString("latin1");

test.each([
  ["Hyvää yötä, Åland €", "Hyvää yötä, Åland €"],
  ["a<BR>b<br>c<Br/>d<BR />e", "a\nb\nc\nd\ne"],
  ["a<BR>\nb<BR>\r\nc<BR>\rd", "a\nb\nc\nd"],
  ["a<BR>\n\nb", "a\n\nb"],
  ["a\r\nb\rc\nd", "a\nb\nc\nd"],
  ["1&nbsp;&lt;&nbsp;2 &amp; 3 &gt; 2", "1 < 2 & 3 > 2"],
  ["&amp;lt; &lt;BR&gt;", "&lt; <BR>"],
  ["<b>bold</b> &copy;", "<b>bold</b> &copy;"],
])("%j is shown as %j", (stored, shown) => expect(displayText(utf8(stored))).toBe(shown));

test("a byte that is not UTF-8 costs one character and no more", () => {
  expect(displayText("k\xe4tk\xf6 ok")).toBe("k\ufffdtk\ufffd ok");
});
