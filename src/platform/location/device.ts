import Constants from "expo-constants";
import * as Location from "expo-location";
import { lazy } from "react";
import { Platform } from "react-native";

import type { Coordinates } from "@/domain/coordinates";
import { AppError } from "@/domain/errors";

import type { LocationAdapters } from "./types";

/** expo-location has no timeout option, and indoors a request can stay pending. */
export const POSITION_TIMEOUT_MS = 15_000;

const LazyMap = lazy(async () => ({ default: (await import("./DeviceMap")).DeviceMap }));

async function requestPosition(): Promise<Coordinates> {
  try {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { latitude: coords.latitude, longitude: coords.longitude };
  } catch (error) {
    throw new AppError("LOCATION_UNAVAILABLE", "getCurrentPositionAsync failed", { cause: error });
  }
}

async function getCurrentPosition(): Promise<Coordinates> {
  // Checked first: with location services off, iOS reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new AppError("LOCATION_SERVICES_OFF", "hasServicesEnabledAsync returned false");
  }
  const { granted, status } = await Location.requestForegroundPermissionsAsync();
  if (!granted) {
    throw new AppError("LOCATION_PERMISSION_DENIED", `foreground permission status is ${status}`);
  }

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new AppError("LOCATION_TIMEOUT", `no position within ${POSITION_TIMEOUT_MS} ms`));
    }, POSITION_TIMEOUT_MS);
    void requestPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The Google Maps SDK crashes the app when a map is mounted without an API key. */
function canShowMap(): boolean {
  return Platform.OS !== "android" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

export function createLocationAdapters(): LocationAdapters {
  return { location: { getCurrentPosition, Map: canShowMap() ? LazyMap : null } };
}
