import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import beep from '../../assets/beep.wav';
import signal from '../../assets/signal.wav';
import type { Speaker } from './interfaces';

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
    isSilenced: () => false,
  };
}
