// Unistyles reads this as it loads, and WebKitGTK and Safari before 16.4 lack it.
if (!screen.orientation) {
  Object.defineProperty(screen, 'orientation', {
    get: () => ({
      type: innerWidth > innerHeight ? 'landscape-primary' : 'portrait-primary',
    }),
  });
}
