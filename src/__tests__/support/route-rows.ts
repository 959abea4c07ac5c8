import { screen } from "@testing-library/react-native";

/** Returns the Route Compare row whose spoken summary starts with `title`. */
export function getRouteRow(title: string) {
  return screen.getByRole("button", { name: new RegExp(`^${title},`) });
}

/** Returns the ids of the routes on Route Compare, from top to bottom. */
export function listRouteIds() {
  return screen.queryAllByTestId(/^route-/).map((row) => row.props.testID.replace("route-", ""));
}
