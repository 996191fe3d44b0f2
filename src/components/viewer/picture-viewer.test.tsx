import { fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { OverlayHost } from "@/src/components/ui/overlay";
import { PictureViewer } from "./picture-viewer";

const show = (props) =>
  render(
    <OverlayHost>
      <PictureViewer onClose={jest.fn()} {...props} />
    </OverlayHost>,
  );

test("opens at the given picture, steps to the end and closes", () => {
  const onClose = jest.fn();
  show({
    pictures: ["a", "b", "c"].map((name) => ({ uri: name, caption: `About ${name}` })),
    startIndex: 1,
    onClose,
  });
  expect(screen.getByText("About b")).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "Next picture" }));
  expect(screen.getByText("3 of 3")).toBeTruthy();
  expect(screen.getByRole("button", { name: "Next picture" })).toBeDisabled();
  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(onClose).toHaveBeenCalled();
});

test("falls back to the smaller copy, and then says that the picture failed", () => {
  show({ pictures: [{ uri: "full", fallbackUri: "small" }] });
  fireEvent(screen.UNSAFE_getByType(Image), "error");
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: "small" });
  fireEvent(screen.UNSAFE_getByType(Image), "error");
  expect(screen.getByText("This picture could not be loaded.")).toBeTruthy();
});
