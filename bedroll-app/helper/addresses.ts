import getVideoId from "get-video-id";

export const isHttps = (url: string): boolean => /^https:\/\/[^\s/]/i.test(url);

export function youtubeIdOf(url: string): string | null {
  if (!/^https:\/\/([\w-]+\.)?(youtube(-nocookie)?\.com|youtu\.be)\//i.test(url)) return null;
  const { id = "" } = getVideoId(url);
  // The id is written into the player's page, so nothing else may pass for one.
  return /^[\w-]{11}$/.test(id) && id !== "videoseries" ? id : null;
}
