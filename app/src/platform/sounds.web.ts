import beep from '../../assets/beep.wav';
import signal from '../../assets/signal.wav';
import type { Speaker } from './interfaces';

export function openSpeaker(): Speaker {
  const context = new AudioContext();
  const load = async (url: string): Promise<AudioBuffer> =>
    context.decodeAudioData(await (await fetch(url)).arrayBuffer());
  const buffers = { beep: load(beep).catch(() => null), signal: load(signal).catch(() => null) };
  return {
    wake: () => void context.resume(),
    play(sound) {
      void buffers[sound].then((buffer) => {
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(context.destination);
        source.start();
      });
      navigator.vibrate?.(sound === 'beep' ? 80 : [120, 60, 240]);
    },
    close: () => void context.close(),
  };
}
