import { youtubeIdOf } from "@bedroll/app/helper/addresses";
import { excerptOf } from "@bedroll/app/helper/articleText";
import { formatDay } from "@bedroll/app/helper/format";
import { expect, onTestFinished, test, vi } from "vitest";

test.each([
  "https://www.youtube.com/watch?v=abc_DEF-123",
  "https://m.youtube.com/watch?feature=share&v=abc_DEF-123&t=10s",
  "https://youtu.be/abc_DEF-123?si=xyz",
  "https://www.youtube.com/shorts/abc_DEF-123",
  "https://youtube.com/live/abc_DEF-123?feature=share",
  "https://www.youtube-nocookie.com/embed/abc_DEF-123",
])("%s plays in the app", (url) => expect(youtubeIdOf(url)).toBe("abc_DEF-123"));

test.each([
  "https://www.youtube.com/playlist?list=PL123",
  "https://example.test/youtube.com/watch?v=abc_DEF-123",
  "https://www.youtube.com/watch?v=');alert(1",
])("%s is left to the browser", (url) => expect(youtubeIdOf(url)).toBeNull());

test("an excerpt is the opening prose without its markup", () => {
  const body =
    "# Title\n\n![Alt](https://example.test/a.png)\n\nRails **and** [seals](https://example.test) &amp; more.\n\n- One\n- Two";
  expect(excerptOf(body)).toBe("Rails and seals & more. One Two");
});

test("an article dated without a time keeps its day west of Greenwich", () => {
  vi.stubEnv("TZ", "America/Denver");
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(["2027-03-14T00:00:00.000Z", "2027-03-14", "2027-03-14T01:00:00.000Z"].map(formatDay)).toEqual([
    "Mar 14, 2027",
    "Mar 14, 2027",
    "Mar 13, 2027",
  ]);
});
