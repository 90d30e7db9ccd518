import { render, screen } from "@testing-library/react-native";
import { useVideoPlayer, VideoView } from "expo-video";

import { VideoPlayer } from "./VideoPlayer";

jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

function renderPlayer() {
  const addListener = jest.fn((_name: string, _listener: (event: object) => void) => ({
    remove() {},
  }));
  const onError = jest.fn();
  (useVideoPlayer as jest.Mock).mockReturnValue({ addListener });
  render(<VideoPlayer uri="file:///media/a.mp4" onError={onError} />);
  return { onError, emitStatusChange: (event: object) => addListener.mock.calls[0]?.[1](event) };
}

test("disables the system players that would cover the app lock", () => {
  renderPlayer();

  expect(screen.UNSAFE_getByType(VideoView).props).toMatchObject({
    fullscreenOptions: { enable: false },
    allowsPictureInPicture: false,
  });
});

test.each([
  ["error", 1],
  ["readyToPlay", 0],
])("on status %s, reports %i errors", (status, expectedCount) => {
  const { onError, emitStatusChange } = renderPlayer();

  emitStatusChange({ status });

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
