import type { Sound } from '@pfra/core/training/programs';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import beep from '../../assets/beep.wav';
import signal from '../../assets/signal.wav';

export interface Speaker {
  /** Browsers allow sound only after a tap, so call it in one. */
  wake(): void;
  /** The sound, and a buzz with it. */
  play(sound: Sound): void;
  close(): void;
}

export function openSpeaker(): Speaker {
  const players = { beep: createAudioPlayer(beep), signal: createAudioPlayer(signal) };
  return {
    // Heard with the ringer off, over the member's own music.
    wake: () => void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
    play(sound) {
      void players[sound].seekTo(0).then(() => players[sound].play());
      void (sound === 'beep'
        ? impactAsync(ImpactFeedbackStyle.Heavy)
        : notificationAsync(NotificationFeedbackType.Success));
    },
    close: () => Object.values(players).forEach((player) => player.remove()),
  };
}
