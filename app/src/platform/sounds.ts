import type { Sound } from '@pfra/core/training/programs';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import beep from '../../assets/beep.wav';
import signal from '../../assets/signal.wav';
import type { Speaker } from './interfaces';

/** Otherwise iOS ends the audio session after each sound, and the next waits for a new one. */
const playerOf = (source: string): AudioPlayer => createAudioPlayer(source, { keepAudioSessionActive: true });

export function openSpeaker(): Speaker {
  let players: Record<Sound, AudioPlayer> | undefined;
  const loaded = (): Record<Sound, AudioPlayer> =>
    (players ??= { beep: playerOf(beep), signal: playerOf(signal) });
  function wake(): void {
    // Heard with the ringer off, over the member's own music.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    loaded();
  }
  function free(): void {
    for (const player of Object.values(loaded())) {
      // On Android `remove` only takes it off the module's list.
      player.remove();
      player.release();
    }
    players = undefined;
  }
  return {
    wake,
    hold() {
      wake();
      return free;
    },
    play(sound) {
      const player = loaded()[sound];
      void player.seekTo(0).then(() => player.play());
      void (sound === 'beep'
        ? impactAsync(ImpactFeedbackStyle.Heavy)
        : notificationAsync(NotificationFeedbackType.Success));
    },
    isSilenced: () => false,
  };
}
