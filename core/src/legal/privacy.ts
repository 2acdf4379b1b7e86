import type { LegalText } from './types.ts';

export const WHAT_DELETION_DOES =
  'Your account is locked at once on every device. Your profile, scans, photos, routines and journal are erased within minutes, and from backups within 30 days. This cannot be undone.';

export const CANCEL_SEPARATELY =
  'Deleting your account does not cancel a Pro subscription. Cancel it separately in the store where you bought it, or the store will keep charging you.';

export const DELETION = {
  heading: 'When you delete your account',
  paragraphs: [
    WHAT_DELETION_DOES,
    CANCEL_SEPARATELY,
    'Hashes of your address and password stay for under 30 days, only so that we can tell you and your other phones that the account is gone. If the App Store has refunded a payment, a hash of its number, linked to no account, stays until the refunded month ends.',
    'Another phone erases its offline copy when you open Dewprint there, online, within that time. After that, remove the app to erase it.',
  ],
};

export const PRIVACY: LegalText = {
  title: 'Privacy',
  summary:
    'Your skincare data is used to give you your reports, routines and journal. It is never sold or used for advertising, and Dewprint has no analytics.',
  sections: [
    {
      heading: 'What Dewprint keeps',
      paragraphs: [
        'Your email address and, if you set a password, a hash of it: a scrambled form that cannot be read back.',
        'What you add, some of which concerns your health: your skin profile, label photos and their reports, routines, ticks, reminder times, coach suggestions, and journal entries with their photos. Photos are stored without their location or camera details.',
        'With Pro, the store’s reference and dates for your subscription, and when you made each scan. Dewprint never sees your payment details.',
        'To slow down password guessing, a hash of your network address is kept for a few hours.',
      ],
    },
    {
      heading: 'Where it goes',
      paragraphs: [
        'Your data travels encrypted between your phone and Dewprint’s own server, where labels are read and reports are written. No photo or note goes to an outside AI service.',
        'Your phone keeps a copy so that the app works offline. Signing out clears it.',
        'The mail service that delivers your codes sees your address. When you subscribe, Apple or Google is given your account’s random number, and nothing about your skin.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'You can correct or delete a scan, step or journal entry at any time. In Settings you can export your data or delete your account.',
      ],
    },
    DELETION,
  ],
};
