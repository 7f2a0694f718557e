export const receipts = {
  fromPhoto: 'From photo',
  attach: 'Attach a photo only',
  differs: 'What you entered was kept. The photo says {{read}}.',
  useRead: 'Use the photo’s',
  useDate: 'Use {{date}}',
  doubts: {
    ambiguous:
      'Check the date. It was read as {{date}}, but its day and month could be the other way round.',
    toCome: 'Check the date. It was read as {{date}}, which is still to come.',
    longAgo: 'Check the date. It was read as {{date}}, over a year ago.',
  },
  reading: 'Reading the receipt…',
  photo: 'Receipt photo',
  status: {
    read: 'Filled in from the photo. Check it, then save.',
    noAmount: 'The total could not be read. Enter it, check the rest and save.',
    noDate: 'The date could not be read. Choose it, check the rest and save.',
    nothing:
      'No total or date could be read. Enter them, or try a sharper photo.',
    offline:
      'Needs connection to read the receipt. You can enter the cost now; the photo uploads later.',
    timeout:
      'Reading took too long. The photo is attached, so you can enter the cost yourself.',
    failed:
      'The receipt could not be read. The photo is attached, so you can enter the cost yourself.',
    limit:
      'You have reached today’s limit for AI. The photo is attached, so you can enter the cost yourself.',
    full: 'Your server has no room for more of your photos: ask whoever runs it. This one stays on your device, and you can enter the cost yourself.',
  },
  paywall: {
    title: 'Subscription',
    plan: 'Costs from receipt photos',
    days: '{{days}} days',
    noPayment: 'No payment is taken, and it does not renew.',
    points: {
      reads: {
        title: 'Photograph a receipt',
        hint: 'Its total and date are filled in for you',
      },
      confirms: {
        title: 'You have the last word',
        hint: 'Nothing is saved until you confirm it',
      },
      keeps: {
        title: 'Keep the photo',
        hint: 'It stays with the cost, subscribed or not',
      },
    },
    rest: 'Everything else in the app works without a subscription.',
    purchase: 'Subscribe',
    restore: 'Restore',
    subscribed: 'Your subscription is active',
    activeUntil: 'Active until {{date}}',
    endedOn: 'Your subscription ended on {{date}}. Your costs are unchanged.',
    nothingToRestore: 'This account has no active subscription to restore.',
    closed:
      'On this server, its operator grants subscriptions. Ask them, then tap Restore.',
    offline: 'Needs connection',
    failed: 'That did not go through. Try again.',
  },
};
