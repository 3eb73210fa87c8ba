import { CrisisHelpScreen } from '@/app/companion/crisis-help.screen';

export const companionRoutes = { CrisisHelp: CrisisHelpScreen };
