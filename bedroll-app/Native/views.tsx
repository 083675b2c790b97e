import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { applicationId } from "expo-application";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import YoutubePlayer from "react-native-youtube-iframe";
import type { VideoProps, Views } from "../Ports/Views";

void SplashScreen.preventAutoHideAsync();

function Video({ youtubeId, width, height, onFailure }: VideoProps): ReactNode {
  return (
    <YoutubePlayer
      videoId={youtubeId}
      width={width}
      height={height}
      onError={onFailure}
      // The library would load its page from its author's site, and YouTube refuses a page with no origin.
      useLocalHTML
      baseUrlOverride={`https://${applicationId}`}
    />
  );
}

export const views: Views = {
  Video,
  SheetInput: BottomSheetTextInput as Views["SheetInput"],
  hideSplash: SplashScreen.hide,
};
