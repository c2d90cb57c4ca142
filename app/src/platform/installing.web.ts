export function howToInstall(): 'homeScreen' | 'menu' | null {
  if (matchMedia('(display-mode: standalone)').matches) return null;
  // Only browsers on Apple's devices have this property, and only its phones and tablets take touches.
  return 'standalone' in navigator && navigator.maxTouchPoints > 0 ? 'homeScreen' : 'menu';
}
