export const tasks = {
  channels: { reminders: 'Task reminders', partner: 'From your partner' },
};
