import type {
  EncouragementResponse,
  FeedPost,
  ModerationCase,
  PartnershipResponse,
} from '@/api/endpoints.generated';

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildPost(overrides: Partial<FeedPost> = {}): FeedPost {
  return {
    id: 'post-1',
    alias: 'StillRiver',
    dayBucket: 2,
    text: 'Made wudu and it passed.',
    createdAt: new Date().toISOString(),
    isOwn: false,
    duaCount: 2,
    withYouCount: 0,
    ownReaction: null,
    ...overrides,
  };
}

export function buildPartnership(overrides: Partial<PartnershipResponse> = {}): PartnershipResponse {
  return {
    status: 'none',
    id: null,
    expiresAt: null,
    hasRequestExpired: false,
    partner: null,
    isRematchOffered: false,
    encouragements: [],
    formerPartnerships: [],
    ...overrides,
  };
}

export function buildActivePartnership(overrides: Partial<PartnershipResponse> = {}): PartnershipResponse {
  const checkIns = [
    { localDate: '2026-12-21', mood: 2, urge: 7, prayersKept: null },
    { localDate: '2026-12-20', mood: 4, urge: 3, prayersKept: 5 },
  ];
  const partner = { streakStartAt: '2026-12-01T12:00:00Z', checkIns };
  return buildPartnership({ status: 'active', id: 'partnership-1', partner, ...overrides });
}

export function buildSupportRequest(overrides: Partial<EncouragementResponse> = {}): EncouragementResponse {
  return {
    id: 'request-1',
    presetKey: 'support_request',
    isOwn: false,
    at: new Date().toISOString(),
    ...overrides,
  };
}

export const FORMER_PARTNERSHIP = {
  id: 'former-1',
  matchedAt: '2026-10-03T12:00:00Z',
  endedAt: '2026-11-20T12:00:00Z',
  isReported: false,
};

export function buildModerationCase(overrides: Partial<ModerationCase> = {}): ModerationCase {
  const createdAt = new Date().toISOString();
  return {
    id: 'report-1',
    targetType: 'post',
    alias: 'LoudCrow',
    isBanned: false,
    isCrisis: false,
    post: { id: 'post-1', text: 'Buy my course', dayBucket: 2, hidden: true, createdAt, deletedAt: null },
    sentEncouragementCount: null,
    reports: [{ id: 'report-1', reason: 'spam', isAutomatic: false, reporterAccountAgeDays: 40, createdAt }],
    ...overrides,
  };
}
