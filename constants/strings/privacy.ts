export const privacy = {
  policy: {
    title: 'Your privacy',
    summary:
      'Awwab never asks for your real name. What you write is encrypted on your phone and in our database, is never shown to other members unless you post it, and is never sold or used for ads.',
  },
} as const;
