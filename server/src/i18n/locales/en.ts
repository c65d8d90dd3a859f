export const en = {
  signInMail: {
    subject: '{{code}} is your Habit Tracker Crews code',
    text: `Enter this code in Habit Tracker Crews to sign in:

{{code}}

It works once, within {{minutes}} minutes. If you did not ask for it, you can ignore this email.
`,
  },
  push: {
    nudge: '{{name}} nudged you. There is still time for {{habit}} today.',
    photo: '{{name}} posted a photo.',
  },

  getApp: {
    title: 'Every small day counts',
    text: 'Keep your habits with a target for good days and a minimum for hard ones, alone or with a few friends.',
    appStore: 'Get it on the App Store',
    googlePlay: 'Get it on Google Play',
    open: 'I have the app',
  },
  printedRing: {
    title: 'Your ring, on your phone',
    text: 'With the app installed, the code on a printed ring opens today’s habits. No account is needed.',
  },
  invite: {
    title: 'Join {{crew}}',
    from: '{{name}} invited you to a crew',
    habit: 'Their habit: {{habit}}',
    typeCode: 'New here? Get the app, open Crews and type this code.',
    crewFull: 'This crew is full.',
    challengeOver: 'This crew’s challenge is over.',
  },
  inviteUnknown: {
    title: 'This invite doesn’t work',
    text: 'It may have been replaced, or part of the link is missing. Ask your friend for a new one.',
  },
  inviteLimited: {
    title: 'Too many tries',
    text: 'Many wrong invite codes came from your network. Try again in an hour.',
  },

  // In `sections`, a blank line starts a section. Its first line is the heading, and each other a paragraph.
  privacy: {
    title: 'Privacy',
    text: 'Your habits stay on your phone. We show no ads and sell no data.',
    sections: `On your own
You need no account. Your habits, marks, notes and health data are kept on your phone, and we never receive them.

With an account
Crews need an account. We keep your email, the id that Apple or Google gives you, your display name, colour, language and time zone, and the token that lets us notify your phone.
If you have bought Pro, we keep the store’s reference to that purchase and ask the store whether it is still in force. We never see how you paid.

In a crew
Your crew sees your name, your time zone, your days of the one habit that you share, and your photos, comments and reactions. Anyone with your invite sees your name and the crew’s name, habit and size. Health data sends a day’s outcome, never the number.
When you leave a crew, your days, photos and comments in it are deleted.

Photos
A photo’s location and other hidden details are removed. After {{photoDays}} days it is deleted, with its comments and reactions.

Reports and blocks
When something is reported, the crew’s admin and we can look at it. The admin is not told who reported it. Reports are kept for {{reportDays}} days. Nobody is told that you blocked them.

Usage counts and crash reports
The app sends counts of the screens and features that are used, and where in its code an error happened. They hold no account, device id, habit name or anything that you typed, and are kept for {{usageDays}} days. One switch in Settings turns them off.

Who else is involved
Apple or Google signs you in, takes payments and carries notifications, which name your crew, its habit and the friend who wrote. Our hosting and email providers handle data only on our behalf.

Your choices
In Settings you can export your data as one file, and delete your account. Write to us for a copy or a correction of what we hold.`,
  },
  terms: {
    title: 'Terms',
    text: 'What you agree to when you use Habit Tracker Crews.',
    sections: `Be good to your crew
We do not tolerate abuse. Post nothing that is unlawful, sexual, violent, hateful or harassing, no spam, and nothing that you have no right to share.
You must be at least 13 to have an account, or older where your country requires it.

Reports
You can report any photo, comment or member, and block anyone. A crew’s admin decides on its reports, and we review them too, within 24 hours. We remove what breaks these terms, and may close the account behind it.

What you post is yours
You allow us to store it and show it to your crew, and to look at it if it is reported.

Pro
The App Store or Google Play bills you, and handles refunds. A subscription renews until you cancel it there, and then lasts to the end of the time that you paid for. When Pro ends, nothing that you made is deleted.

What we can promise
The app gives no medical advice. We work to keep crews running, but cannot promise that they always will. Your habits are kept on your phone, so back it up or export them. Nothing here limits the rights that the law gives you.

Leaving
You can delete your account in Settings at any time.`,
  },
  deleteAccount: {
    title: 'Delete your account',
    text: 'You can delete your crew account at any time, with or without the app.',
    sections: `In the app
Open Settings, choose Delete crew account, and confirm. It happens at once.

Without the app
Write to the address below from the email that you sign in with, and ask us to delete your account.

What is deleted
Your profile, and your days, photos, comments and reactions in every crew. A crew that you started goes on under its longest-standing member. Reports that you made stay for up to {{reportDays}} days, with nothing that names you.

What stays yours
The habits on your phone are not touched. A subscription goes on until you cancel it in the App Store or on Google Play.`,
  },
  contact: {
    title: 'Contact',
    text: 'This service is run by {{operator}}.',
  },
} as const;
