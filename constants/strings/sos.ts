export const sos = {
  finish: 'Finish',
  finished: 'You stayed with it. That counts.',
  timer: {
    remaining_one: 'Stay for {{count}} more second',
    remaining_other: 'Stay for {{count}} more seconds',
    ended: 'Move on when you’re ready',
  },
  breath: { inhale: 'Breathe in', hold: 'Hold', exhale: 'Breathe out' },
  breathe: { title: 'Breathe', subtitle: 'This wave will pass. Stay with your breath.' },
  ground: {
    title: 'Ground',
    subtitle: 'Come back to the room. Tap as you go.',
    senses: {
      sight: { title: 'Three things you see', subtitle: 'A shape, a shadow, a colour' },
      touch: { title: 'Two things you feel', subtitle: 'The floor, the air, your sleeve' },
      hearing: { title: 'One thing you hear', subtitle: 'The faintest sound will do' },
    },
  },
  remember: {
    title: 'Remember',
    subtitle: 'This is what you’re choosing.',
    whyLabel: 'Your why',
    defaultLabel: 'Ask yourself',
    defaultWhy: 'How do I want to feel an hour from now?',
  },
  redirect: {
    title: 'Redirect',
    subtitle: 'Choose one thing to do as soon as you finish.',
    actions: {
      wudu: { title: 'Make wudu', subtitle: 'Cool water, slowly' },
      leaveRoom: { title: 'Leave the room', subtitle: 'Stand up and turn on a light' },
      pray: { title: 'Pray two rak’ahs', subtitle: 'Short is fine' },
      walk: { title: 'Take a walk', subtitle: 'Five minutes, indoors or out' },
      phoneAway: { title: 'Put the phone away', subtitle: 'Out of reach, in another room' },
    },
  },
  reconnect: {
    title: 'Reconnect',
    subtitle: 'You don’t have to carry this alone.',
    nextAction: 'Your next step: {{action}}',
    dua: { title: 'Speak to Allah', subtitle: 'In your own words, right now' },
    duaPrompt: 'Say what this moment is like and ask for what you need, in any language.',
    companion: { title: 'Talk to {{name}}', subtitle: 'Your AI companion, at any hour' },
    needsConnection: 'Needs a connection',
  },
} as const;
