import {clamp} from '@kerbsight/engine/geometry.js';
import {useFocusEffect} from '@react-navigation/native';
import {useEvent, useEventListener} from 'expo';
import {useVideoPlayer} from 'expo-video';
import {useCallback, useEffect, useState} from 'react';
import {createStore, useStore} from 'zustand';
import useDisplayUri from '../useDisplayUri';

const END_SLACK_SEC = 0.05;

/**
 * Plays a local video between `fromSec` and `toSec`. The position lives in a store of its own, so
 * that only the parts that call `usePlayhead` draw again on every frame. `show(sec)` pauses on a
 * moment, or on the nearest that a video of `lengthSec` has.
 */
export default function usePlayback(uri, {fromSec = 0, toSec, lengthSec = Infinity}) {
  const address = useDisplayUri(uri);
  const player = useVideoPlayer(address ?? null);
  const [playhead] = useState(() => createStore(() => fromSec));
  const [inFront, setInFront] = useState(true);
  const [playing, setPlaying] = useState(false);
  const {status} = useEvent(player, 'statusChange', {status: player.status});
  useEventListener(player, 'playingChange', ({isPlaying}) => setPlaying(isPlaying));
  // A seek to the end sends this too, so it never moves the playhead back.
  useEventListener(player, 'playToEnd', () =>
    playhead.setState(sec => Math.max(sec, Math.min(player.currentTime, toSec))),
  );
  // Another file gets another player, which starts paused without saying so.
  useEffect(() => setPlaying(false), [player]);

  const seek = useCallback(
    sec => {
      player.currentTime = sec;
      playhead.setState(sec);
    },
    [player, playhead],
  );

  // A position chosen before the file was open is lost on the player, so it is given again.
  useEffect(() => {
    const wanted = playhead.getState();
    if (
      status === 'readyToPlay' &&
      !player.playing &&
      Math.abs(player.currentTime - wanted) > 0.1
    ) {
      seek(wanted);
    }
  }, [status, player, playhead, seek]);

  useEffect(() => {
    if (!playing) return undefined;
    let frame = requestAnimationFrame(function follow() {
      playhead.setState(Math.min(player.currentTime, toSec));
      if (player.currentTime >= toSec || !inFront) player.pause();
      else frame = requestAnimationFrame(follow);
    });
    return () => cancelAnimationFrame(frame);
  }, [playing, inFront, player, playhead, toSec]);

  useFocusEffect(
    useCallback(() => {
      setInFront(true);
      return () => setInFront(false);
    }, []),
  );

  function play() {
    const sec = playhead.getState();
    if (sec < fromSec || sec >= toSec - END_SLACK_SEC) seek(fromSec);
    player.play();
  }

  const pause = () => player.pause();

  function show(sec) {
    pause();
    seek(clamp(sec, 0, lengthSec));
  }

  const failed = status === 'error' || (Boolean(uri) && address === null);
  return {player, playhead, playing, failed, show, play, pause};
}

/** The position in seconds. The caller draws again on every frame while the video plays. */
export const usePlayhead = playback => useStore(playback.playhead);
