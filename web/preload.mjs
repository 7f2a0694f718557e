/**
 * An installed app has the signed-in screens at hand. This adds a small script that has the
 * browser compile them on another thread while the main script runs. A first visit fetches nothing.
 */
export const preloadSignedIn = {
  name: 'preload-signed-in',
  apply: 'build',
  transformIndexHtml(_html, { bundle }) {
    const { fileName, imports } = Object.values(bundle).find(
      ({ name }) => name === 'SignedIn',
    );
    const script = this.emitFile({
      type: 'asset',
      name: 'preload.js',
      source: `if (navigator.serviceWorker?.controller)
  for (const file of ${JSON.stringify([fileName, ...imports])})
    document.head.append(Object.assign(document.createElement('link'), { rel: 'modulepreload', href: '/app/' + file }));`,
    });
    const src = `/app/${this.getFileName(script)}`;
    return [{ tag: 'script', attrs: { src }, injectTo: 'head' }];
  },
};
