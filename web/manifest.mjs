const SHORTCUTS = [
  ['cost', 'New cost', '新しい支出'],
  ['event', 'New event', '新しいイベント'],
  ['task', 'New task', '新しいタスク'],
];

const icon = (name, size, purpose = 'any') => ({
  src: `${name}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

/** The dark theme's colour is in index.html, which a browser prefers once the page has loaded. */
export const manifest = {
  id: '/app/',
  name: 'Life Organizer',
  short_name: 'Life Organizer',
  description: 'A life log for costs, events, tasks and goals',
  display: 'standalone',
  theme_color: '#fff2d9',
  background_color: '#fff2d9',
  icons: [
    icon('icon-192', 192),
    icon('icon-512', 512),
    icon('icon-maskable', 512, 'maskable'),
  ],
  shortcuts: SHORTCUTS.map(([type, name, ja]) => ({
    name,
    name_localized: { ja },
    url: `/app/?new=${type}`,
    icons: [icon('icon-192', 192)],
  })),
};
