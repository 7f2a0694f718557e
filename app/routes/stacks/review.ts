import { AnalyseScreen } from '@screens/review/AnalyseScreen/AnalyseScreen';
import { InsightScreen } from '@screens/review/InsightScreen/InsightScreen';
import { PatternsScreen } from '@screens/review/PatternsScreen/PatternsScreen';
import { ReviewScreen } from '@screens/review/ReviewScreen/ReviewScreen';
import { ShareScreen } from '@screens/review/ShareScreen/ShareScreen';

import type { Screens } from '../types';

export const reviewScreens: Partial<Screens> = {
  Review: ReviewScreen,
  ShareReview: ShareScreen,
  Patterns: PatternsScreen,
  Analyse: AnalyseScreen,
  Insight: InsightScreen,
};
