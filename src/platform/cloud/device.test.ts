import { getNetworkStateAsync, NetworkStateType } from "expo-network";

import { createCloudAdapters } from "./device";

const mockUpload = jest.fn();
const mockDownload = jest.fn();

jest.mock("react-native-cloud-storage", () =>
  jest.requireActual("../../../test/support/cloud/fakeCloudStorage"),
);
jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  File: class {
    static createDownloadTask = () => ({ downloadAsync: mockDownload });
    upload = mockUpload;
  },
}));

const { http, network } = createCloudAdapters();

const REQUEST = {
  url: "https://dav.example.test/a.zip",
  headers: { Authorization: "Basic YTpi" },
  fileUri: "file:///cache/a.zip",
  signal: new AbortController().signal,
  onProgress: () => {},
};

test("uploads with PUT in a foreground session, and resolves on an error status", async () => {
  mockUpload.mockResolvedValueOnce({ status: 413, headers: {}, body: "" });

  expect(await http.upload(REQUEST)).toBe(413);
  expect(mockUpload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({ httpMethod: "PUT", sessionType: "foreground" }),
  );
});

test("rejects a download that ends without a file", async () => {
  mockDownload.mockResolvedValueOnce(null);

  await expect(http.download(REQUEST)).rejects.toThrow("was paused");
});

test("asks fetch for no redirect and no cookie", async () => {
  const response = { status: 302, headers: new Headers(), text: async () => "" };
  const fetchMock = jest.fn(async () => response);
  Object.defineProperty(globalThis, "fetch", { value: fetchMock });

  expect(await http.request({ ...REQUEST, method: "PROPFIND" })).toMatchObject({ status: 302 });
  expect(fetchMock).toHaveBeenCalledWith(
    expect.objectContaining({ method: "PROPFIND", url: REQUEST.url }),
    expect.objectContaining({ redirect: "manual", credentials: "omit" }),
  );
});

test.each([
  [{ type: NetworkStateType.NONE }, "none"],
  [{ type: NetworkStateType.CELLULAR }, "cellular"],
  [{ type: NetworkStateType.WIFI, isInternetReachable: false }, "other"],
  [{}, "other"],
])("maps the network state %j to %s", async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce(state);

  expect(await network.getConnectionType()).toBe(expected);
});
