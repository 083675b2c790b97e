import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { PageFrame } from "../../Components/PageFrame";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { RADIUS } from "../../helper/tokens";
import { useBrowse } from "../../hooks/useHandoff";
import { usePorts } from "../../Providers/contexts";
import { themed } from "../../Providers/Palette";
import type { PageProps } from "../routeParams";

export function Video({ route }: PageProps<"Video">): ReactNode {
  const { title, url, youtubeId } = route.params;
  const styles = useStyles();
  const { views } = usePorts();
  const browse = useBrowse();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [failed, setFailed] = useState(false);

  return (
    <PageFrame header={<TitleBar title="Video" />}>
      {failed ? (
        <Banner icon="alert-circle-outline" text="This video won't play here. Try it in the browser." />
      ) : (
        <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.player}>
          {size && (
            <views.Video
              youtubeId={youtubeId}
              width={size.width}
              height={size.height}
              onFailure={() => setFailed(true)}
            />
          )}
        </View>
      )}
      <Words kind="section">{title}</Words>
      <Button
        label="Open in browser"
        icon="open-outline"
        look={failed ? "primary" : "secondary"}
        onPress={() => browse(url)}
      />
    </PageFrame>
  );
}

const useStyles = themed((palette) => ({
  player: {
    aspectRatio: 16 / 9,
    borderRadius: RADIUS.row,
    overflow: "hidden",
    backgroundColor: palette.raised,
  },
}));
