import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { CameraProps } from './interfaces';

const LOOK_MS = 40;

/** Reads codes from the rear camera until it is told to stop. The decoder loads only now. */
async function watch(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onCode: (code: string) => void,
): Promise<void> {
  const { default: decode } = await import('qr/decode.js');
  if (signal.aborted) return;
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1280, height: 720 },
  });
  const release = (): void => stream.getTracks().forEach((track) => track.stop());
  signal.addEventListener('abort', release);
  try {
    video.srcObject = stream;
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
    const look = (): string | null => {
      try {
        [canvas.width, canvas.height] = [video.videoWidth, video.videoHeight];
        context.drawImage(video, 0, 0);
        return decode(context.getImageData(0, 0, canvas.width, canvas.height));
      } catch {
        // There is no picture yet, or no code in it.
        return null;
      }
    };
    while (!signal.aborted) {
      if (!stream.active) throw new Error('The camera was taken away');
      const code = look();
      if (code !== null) onCode(code);
      await new Promise((resume) => setTimeout(resume, LOOK_MS));
    }
  } finally {
    release();
  }
}

export function Camera(props: CameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const onCode = useEffectEvent(props.onCode);
  const onFault = useEffectEvent(props.onFault);
  useEffect(() => {
    const watching = new AbortController();
    watch(video.current as HTMLVideoElement, watching.signal, (code) => onCode(code)).catch(
      ({ name }: Error) => {
        if (!watching.signal.aborted) onFault(name === 'NotAllowedError' ? 'refused' : 'missing');
      },
    );
    return () => watching.abort();
  }, []);
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
