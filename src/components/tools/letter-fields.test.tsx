import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Text } from "react-native";
import { lettersInTemplate, solveTemplate } from "@/src/lib/formula/template";
import { variablesFrom } from "@/src/lib/formula/typed-values";
import { formatDmm } from "@/src/lib/geo/format";
import { FormulaNotes } from "./formula-notes";
import { LetterFields } from "./letter-fields";

const FORMULA = "N 61° A.(B+1) E 023° 45.600";

function Solver({ onUseCarried }) {
  const [values, setValues] = useState({});
  const result = solveTemplate(FORMULA, variablesFrom(values));
  return (
    <>
      <LetterFields
        letters={lettersInTemplate(FORMULA)}
        values={values}
        onChange={(letter, text) => setValues({ ...values, [letter]: text })}
      />
      <FormulaNotes text={FORMULA} result={result} onUseCarried={onUseCarried} />
      {result.ok && <Text>{formatDmm(result.coordinate)}</Text>}
    </>
  );
}

const type = (letter, text) => fireEvent.changeText(screen.getByLabelText(letter), text);

test("typed values solve the formula, and a notice tells of padding", () => {
  render(<Solver />);
  expect(screen.getByText("A and B have no value yet.")).toBeTruthy();
  type("A", " 29 ");
  type("B", "9");
  expect(screen.getByText("N 61° 29.010 E 023° 45.600")).toBeTruthy();
  expect(screen.getByText("The decimals come to 10, read as .010.")).toBeTruthy();
});

test("a value that is not whole is refused beside its field", () => {
  render(<Solver />);
  type("A", "2,5");
  type("B", "849");
  expect(screen.getByText("Whole numbers only")).toBeTruthy();
  expect(screen.getByText("A has no value yet.")).toBeTruthy();
});

test("an error shows its place, and overflowing decimals offer the carried point", () => {
  const onUseCarried = jest.fn();
  render(<Solver onUseCarried={onUseCarried} />);
  type("A", "29");
  type("B", "1 849");
  expect(screen.getByLabelText("The error is at (B+1)")).toBeTruthy();
  fireEvent.press(screen.getByText("Use the carried point"));
  expect(formatDmm(onUseCarried.mock.calls[0][0])).toBe("N 61° 30.850 E 023° 45.600");
});
