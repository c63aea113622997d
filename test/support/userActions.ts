import { fireEvent, screen } from "@testing-library/react-native";

import { emitEvent, flushUpdates } from "./renderApp";

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function pressTab(name: string) {
  await fireEvent.press(screen.getByLabelText(`${name} tab`));
  await flushUpdates();
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function pressRow(title: string) {
  return pressButton(new RegExp(`^${title},`));
}

/** Fires the row's accessibility action. The browser tests cover the gesture itself. */
export async function swipeRow(title: string) {
  const row = screen.getByRole("button", { name: new RegExp(`^${title},`) });
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "remove" } });
  await flushUpdates();
}

export async function pullToRefresh() {
  await emitEvent(screen.getByTestId("shop-list").props.refreshControl.props.onRefresh);
}

export async function changePlace(romaji: string) {
  await pressButton(/Change place$/);
  await typeText("Station or town", romaji);
  await pressButton(new RegExp(`, ${romaji}, Station`));
}

/** Fills in and saves the open record form. */
export async function submitRecordForm({
  menu = "Shoyu ramen",
  price = "900",
  stars = "4 stars",
} = {}) {
  await typeText("Menu", menu);
  await typeText("Price", price);
  await pressControl("radio", stars);
  await pressButton("Save");
}

export async function recordLunchAt(
  shopName: string,
  input?: Parameters<typeof submitRecordForm>[0],
) {
  await pressRow(shopName);
  await pressButton("Record lunch");
  await submitRecordForm(input);
}

/** Also reports the card's illustration as loaded, which enables the Share button. */
export async function openSharePreview(menu: string) {
  await pressButton(`Share ${menu}`);
  const [image] = screen
    .getByTestId("share-image")
    .queryAll((element) => "onLoad" in element.props);
  await emitEvent(() => image?.props.onLoad({ nativeEvent: {} }));
}
