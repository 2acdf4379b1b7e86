import { SCAN_LIMIT, SCAN_LIMIT_DAYS } from '../records/index.ts';
import { DISCLAIMER } from '../report/index.ts';
import { CANCEL_SEPARATELY } from './privacy.ts';
import type { LegalText } from './types.ts';

export const TERMS: LegalText = {
  title: 'Terms of use',
  summary:
    'Dewprint helps you to understand skincare labels and to keep track of your skin. By using it, you agree to these terms.',
  sections: [
    {
      heading: 'Guidance, not medical advice',
      paragraphs: [
        DISCLAIMER,
        'Software reads your labels and can misread or miss an ingredient. The notes on ingredients were written by an AI model and have not been clinically reviewed. If you have an allergy, always check the pack itself.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'Use an email address that is yours, and keep your password and codes to yourself. Do not try to reach other people’s data or to disrupt the service.',
        'Your photos and notes stay yours. You allow Dewprint to store and process them in order to provide the app to you, and for nothing else.',
      ],
    },
    {
      heading: 'Dewprint Pro',
      paragraphs: [
        `Routines, reminders and the journal are free. Pro adds the routine coach and up to ${SCAN_LIMIT} label reports in any ${SCAN_LIMIT_DAYS} days. A failed scan does not count.`,
        'Pro is a monthly subscription, sold by the App Store or Google Play at the price shown before you buy. It renews automatically until you cancel it in the store; do so at least 24 hours before the next renewal. Pro then lasts until the end of the month that you paid for.',
        'The store decides on refunds, and a refunded subscription ends. One subscription serves one Dewprint account, on all of its devices. When Pro ends, you keep your past reports.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: ['You can delete your account at any time.', CANCEL_SEPARATELY],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'Dewprint may sometimes be unavailable, and cannot promise that a product will suit you. Nothing here limits the rights that the law gives you as a consumer.',
      ],
    },
  ],
};
