const ANONYMITY_REASON = 'so that everyone stays anonymous. Take it out and post again.';

export const communityErrors = {
  banned: 'Your access to the community is paused.',
  post_empty: 'Write a few words first.',
  post_too_long: 'A post can have up to 500 characters.',
  post_contains_link: `Posts can’t include a link, ${ANONYMITY_REASON}`,
  post_contains_phone_number: `Posts can’t include a phone number, ${ANONYMITY_REASON}`,
  post_contains_email: `Posts can’t include an email address, ${ANONYMITY_REASON}`,
  post_contains_handle: `Posts can’t include a username or handle, ${ANONYMITY_REASON}`,
  no_active_partnership: 'This partnership has ended.',
  report_already_resolved: 'Another moderator has already reviewed this.',
} as const;

export const community = {
  title: 'Walking with you',
  dayRange: 'Days {{firstDay}} to {{lastDay}}',
  sections: { feed: 'Feed', partner: 'Partner' },
  formerMember: 'Former member',
  showMore: 'Show more',
  elapsed: {
    minutes: '{{count}} min ago',
    hours: '{{count}} hr ago',
  },
  offline: {
    title: 'Waiting for a connection',
    message: 'This will load as soon as you’re back online.',
  },
  banned: {
    title: 'Community access is paused',
    message:
      'A moderator has paused the feed and partners for this account. SOS, your streak and your journal are all still here.',
  },
  empty: {
    title: 'It’s quiet around your day',
    message: 'Nobody near your day has posted yet. New posts appear here as they arrive.',
    partner: 'Walk with one person',
    partnerHint: 'A private accountability partner',
    library: 'Read something steadying',
    libraryHint: 'Ayat, hadith and duas',
  },
  post: {
    details: 'Day {{day}} · {{time}}',
    ownDetails: 'You · Day {{day}} · {{time}}',
    options: 'Options for the post by {{alias}}',
    reactions: { dua: 'Dua', with_you: 'With you' },
  },
  composer: {
    prompt: 'Share something from today',
    lockedPrompt: 'Share something from today, with Premium',
    title: 'New post',
    label: 'Your post',
    placeholder: 'What helped today? What was hard?',
    audience: {
      everyone: 'Members near your day will see this from {{alias}}.',
      man: 'Only brothers near your day will see this from {{alias}}.',
      woman: 'Only sisters near your day will see this from {{alias}}.',
    },
    guidelines: 'Be kind. Leave out real names, contact details and anything explicit.',
    submit: 'Post',
    published: 'Posted',
    crisisTitle: 'Before anything else',
    crisisPublished:
      'Your post was shared. The feed isn’t watched around the clock, so please reach someone now.',
    crisisRejected: 'Your post hasn’t been shared. Your words are saved for when you’re ready.',
    returnToDraft: 'Back to my post',
  },
  actions: {
    title: 'Post options',
    report: 'Report post',
    reportHint: 'Send it to a moderator',
    block: 'Block {{alias}}',
    blockHint: 'You won’t see each other’s posts',
    delete: 'Delete post',
  },
  block: {
    title: 'Block this member?',
    message:
      'You and {{alias}} won’t see each other’s posts or be matched in future. They won’t be told, and you can undo this in Settings.',
    confirm: 'Block',
    done: 'Blocked',
  },
  delete: {
    title: 'Delete this post?',
    message: 'It will leave everyone’s feed. This can’t be undone.',
    confirm: 'Delete',
    done: 'Post deleted',
  },
  report: {
    title: 'Report this post',
    message: 'A moderator will review it. The author won’t know who reported it.',
    reasonLabel: 'Reason',
    reasons: {
      spam: 'Spam or advertising',
      explicit: 'Explicit content',
      harassment: 'Harassment',
      self_harm: 'Risk of self-harm',
      other: 'Something else',
    },
    confirm: 'Send report',
    done: 'Thank you. A moderator will review it.',
  },
  settings: {
    title: 'Community',
    summary: 'Feed, sharing and blocked members',
    sameSex: { man: 'Brothers only', woman: 'Sisters only' },
    sameSexHint: 'Limits your feed, and who sees your posts',
    sameSexFootnote:
      'Your earlier posts are limited too, and stay limited if you turn this off. Members declare their own sex; we can’t verify it.',
    blocked: 'Blocked members',
    nobodyBlocked: 'Nobody is blocked',
    nobodyBlockedHint: 'To block someone, open the options on their post',
    blockedOn: 'Blocked {{date}}',
    unblock: 'Unblock',
    unblockAlias: 'Unblock {{alias}}',
  },
} as const;
