export const settings = {
  title: 'Settings',
  sections: {
    account: 'Account',
    journey: 'Your journey',
    plan: 'For hard moments',
    faith: 'Faith',
    community: 'Community',
    privacy: 'Privacy',
    app: 'App',
  },
  appearance: {
    title: 'Appearance',
    system: 'Match my phone',
    light: 'Light',
    dark: 'Dark',
  },
} as const;
