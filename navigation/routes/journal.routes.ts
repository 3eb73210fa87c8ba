import { CheckInScreen } from '@/app/journal/check-in.screen';
import { JournalEntryScreen } from '@/app/journal/journal-entry.screen';
import { EditRelapseScreen } from '@/app/journey/edit-relapse.screen';
import { PastStreaksScreen } from '@/app/journey/past-streaks.screen';
import { CertificateScreen } from '@/app/milestones/certificate.screen';
import { modalOptions } from '@/navigation/screen-options';

export const journalRoutes = {
  CheckIn: { screen: CheckInScreen, options: modalOptions },
  JournalEntry: JournalEntryScreen,
  PastStreaks: PastStreaksScreen,
  EditRelapse: EditRelapseScreen,
  Certificate: CertificateScreen,
};
