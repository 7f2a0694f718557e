/* global self */

// Part of the service worker: hands a pressed notification to the page, opening one if need be.
self.addEventListener('notificationclick', event => {
  event.notification.close();
  const open = async () => {
    const [shown] = await self.clients.matchAll();
    const page = await (shown?.focus() ?? self.clients.openWindow('./'));
    page?.postMessage({ pressed: event.notification.data });
  };
  event.waitUntil(open());
});
