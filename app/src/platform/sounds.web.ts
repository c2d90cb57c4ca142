import beep from '../../assets/beep.wav';
import signal from '../../assets/signal.wav';
import type { Speaker } from './interfaces';

/** Only Safari has it. Silent mode mutes every type but playback, which also stops the member's music. */
function setSession(type: 'playback' | 'auto'): void {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = type;
}

export function openSpeaker(): Speaker {
  const context = new AudioContext();
  const load = async (url: string): Promise<AudioBuffer> =>
    context.decodeAudioData(await (await fetch(url)).arrayBuffer());
  const buffers = { beep: load(beep).catch(() => null), signal: load(signal).catch(() => null) };
  const wake = (): void => void context.resume();
  // After a reload, a browser allows no sound until the next tap.
  document.addEventListener('click', wake, true);
  return {
    wake,
    hold() {
      setSession('playback');
      wake();
      return () => setSession('auto');
    },
    play(sound) {
      const dueMs = performance.now();
      void Promise.all([buffers[sound], context.resume()]).then(([buffer]) => {
        // Sounds that were held back would otherwise all play at that tap.
        if (performance.now() - dueMs > 500) return;
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(context.destination);
        source.start();
      });
      navigator.vibrate?.(sound === 'beep' ? 80 : [120, 60, 240]);
    },
    isSilenced: () => context.state !== 'running',
  };
}
