import { fireEvent, render, screen } from "@testing-library/react-native";
import MapView, { Marker } from "react-native-maps";

import { DeviceMap } from "./DeviceMap";

const mockAnimateCamera = jest.fn();

jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual<typeof import("react")>("react");
  class MockMapView extends Component<React.PropsWithChildren> {
    animateCamera = mockAnimateCamera;
    override render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: () => null };
});

test.each(["press", "poiClick"])("picks the coordinate of a %s event", (eventName) => {
  const onPick = jest.fn();
  const coordinate = { latitude: 48.86, longitude: 2.29 };
  render(<DeviceMap coordinates={null} colorScheme="light" onPick={onPick} />);

  fireEvent(screen.UNSAFE_getByType(MapView), eventName, { nativeEvent: { coordinate } });

  expect(onPick).toHaveBeenCalledWith(coordinate);
});

test("centres on a marker at 0, 0", () => {
  const coordinates = { latitude: 0, longitude: 0 };

  render(<DeviceMap coordinates={coordinates} colorScheme="light" />);

  expect(screen.UNSAFE_getByType(MapView).props.initialRegion).toMatchObject(coordinates);
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(coordinates);
});

test("moves the camera to new coordinates once the map is ready", () => {
  const center = { latitude: 52.37, longitude: 4.9 };
  render(<DeviceMap coordinates={null} colorScheme="light" />);
  fireEvent(screen.UNSAFE_getByType(MapView), "mapReady");

  screen.rerender(<DeviceMap coordinates={center} colorScheme="light" />);

  expect(mockAnimateCamera).toHaveBeenCalledWith({ center });
});

test("starts at initialCenter when there is no marker", () => {
  const initialCenter = { latitude: 52.37, longitude: 4.9 };

  render(<DeviceMap coordinates={null} initialCenter={initialCenter} colorScheme="light" />);

  expect(screen.UNSAFE_getByType(MapView).props.initialRegion).toMatchObject(initialCenter);
});
