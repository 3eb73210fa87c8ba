export const companion = {
  overline: 'Your AI companion',
  names: { man: 'Rafiq', woman: 'Rafiqa' },
  welcome: {
    title: 'Salam, I’m {{name}}',
    message: 'Urges, guilt, loneliness or a slip: tell me what’s going on, at any hour.',
  },
  disclosure:
    '{{name}} is an AI, not a scholar or a therapist, and can be wrong. Ayat and hadith come only from the Library. No other member can read this chat.',
  starters: {
    urge: 'I have an urge',
    alone: 'I feel alone',
    sleep: 'I can’t sleep',
    slipped: 'I slipped',
    guilt: 'I feel guilty',
  },
  inputLabel: 'Message {{name}}',
  send: 'Send',
  you: 'You',
  typing: '{{name}} is typing',
  timestamp: '{{day}}, {{time}}',
  noReply: 'No reply came.',
  loadEarlier: 'Load earlier messages',
  unknownSource: 'Update Awwab to read this passage.',
  messagesLeft_zero: 'No free messages left today',
  messagesLeft_one: '{{count}} of {{limit}} free messages left today',
  messagesLeft_other: '{{count}} of {{limit}} free messages left today',
  offline: {
    title: '{{name}} needs a connection',
    message: 'Your conversation will be here when you’re back online.',
    startSos: 'Start SOS',
  },
  clear: {
    action: 'Clear history',
    title: 'Clear this conversation?',
    message:
      'Every message is deleted from your account, and {{name}} won’t remember them. This can’t be undone.',
    confirm: 'Delete all messages',
  },
  crisis: {
    screenTitle: 'Crisis help',
    link: 'In crisis? Get help',
    title: 'Your life matters',
    guidance: 'If you might hurt yourself, call your local emergency number now.',
    alternatives:
      'Or go to the nearest emergency department. If you can, ask someone you trust to stay with you.',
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
