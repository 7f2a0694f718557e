export const install = {
  title: 'Install the app',
  steps: {
    offered: 'It gets its own icon and opens without a connection.',
    menu: 'In the browser’s menu, choose “Install app” or “Add to Home screen”. It then opens from its own icon, also without a connection.',
    share:
      'Choose Share, then “Add to Home Screen” (“Add to Dock” on a Mac), and sign in there. Until then, Safari may clear unsynced edits after a week without a visit.',
    insecure:
      'This address is not https, so the app cannot be installed or opened without a connection. Ask whoever runs the server for an https address.',
    update: 'Restart to use it. Edits that are waiting to sync are kept.',
  },
  action: 'Install',
  updateTitle: 'A new version is ready',
  fetching: 'Getting the app ready…',
  notFetched: 'Part of the app has not arrived yet. Connect, then restart.',
};
