import { accounts } from './accounts';
import { billing } from './billing';
import { common } from './common';
import { community } from './community';
import { companion } from './companion';
import { errors } from './errors';
import { home } from './home';
import { journal } from './journal';
import { journey } from './journey';
import { library } from './library';
import { milestones } from './milestones';
import { moderation } from './moderation';
import { partner } from './partner';
import { prayer } from './prayer';
import { privacy } from './privacy';
import { programme } from './programme';
import { relapse } from './relapse';
import { settings } from './settings';
import { sos } from './sos';
import { sync } from './sync';
import { tools } from './tools';

export const englishStrings = {
  accounts,
  billing,
  common,
  community,
  companion,
  errors,
  home,
  journal,
  journey,
  library,
  milestones,
  moderation,
  partner,
  prayer,
  privacy,
  programme,
  relapse,
  settings,
  sos,
  sync,
  tools,
} as const;
