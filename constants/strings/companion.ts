export const companion = {
  crisis: {
    screenTitle: 'Crisis help',
    link: 'In crisis? Get help',
    title: 'Your life matters',
    guidance:
      'If you might hurt yourself or end your life, call your local emergency number now, or go to the nearest emergency department. If you can, ask someone you trust to stay with you.',
    callNow: 'If you might hurt yourself, or already have, call now or go to an emergency department.',
    call: 'Call {{phoneNumber}}',
    cannotCall: 'This device can’t make calls. Dial {{phoneNumber}} from a phone.',
    regionalNumber: 'Emergency number in {{regionName}}',
    mobileNumber: 'Emergency number on most mobile networks',
    moreHelp: 'More ways to get help',
    otherNumbers: 'You can also call',
    helpline: 'Call {{phoneNumber}} to talk to someone now',
    abroadTitle: 'In another country?',
    abroad: 'Call {{phoneNumber}}, which works on most mobile networks',
    stepsTitle: 'Keeping yourself safe',
    steps: {
      distance: {
        title: 'Make some distance',
        text: 'Move away from anything you could use to hurt yourself.',
      },
      company: {
        title: 'Don’t stay alone',
        text: 'Call or wake someone. “I don’t feel safe, can you stay with me?” is enough. You don’t have to say why.',
      },
      doctor: {
        title: 'See a doctor soon',
        text: 'Tell them about these thoughts, even if they pass. They can be treated.',
      },
    },
    disclaimer: 'Awwab is not an emergency service, and nobody is watching your messages.',
  },
} as const;
