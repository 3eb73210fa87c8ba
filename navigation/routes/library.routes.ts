import { AboutScreen } from '@/app/library/about.screen';
import { SourceScreen } from '@/app/library/source.screen';

export const libraryRoutes = { Source: SourceScreen, About: AboutScreen };
