import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";

export default function InlineVideo({ uri, style }) {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
    created.muted = true;
    // Otherwise iOS stops the user's music even for a muted video.
    created.audioMixingMode = "auto";
  });
  // On web the player can only start once its view is on the page.
  useEffect(() => player.play(), [player]);
  return (
    <VideoView player={player} playsInline nativeControls surfaceType="textureView" style={style} />
  );
}
