import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '@/types/videoPlayer';

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  // A muted player leaves the runner's music playing.
  player.muted = true;
}

function updatePlayback(player: VideoPlayer, isPlaying: boolean, playbackRate: number): void {
  // On iOS, setting the rate also starts playback, so pausing comes after it.
  player.playbackRate = playbackRate;
  if (isPlaying) player.play();
  else player.pause();
}

export function LoopingVideoPlayer({
  uri,
  isPlaying,
  playbackRate,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, configurePlayer);
  useEffect(
    () => updatePlayback(player, isPlaying, playbackRate),
    [player, isPlaying, playbackRate],
  );

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores its parent's rounded corners.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
