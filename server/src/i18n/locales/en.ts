export const en = {
  signInMail: {
    subject: '{{code}} is your Habit Tracker Crews code',
    text: `Enter this code in Habit Tracker Crews to sign in:

{{code}}

It works once, within {{minutes}} minutes. If you did not ask for it, you can ignore this email.
`,
  },
} as const;
