import { Breakdown } from '@screens/insights/Breakdown/Breakdown';
import { CategoryReport } from '@screens/insights/CategoryReport/CategoryReport';
import { CostRanking } from '@screens/insights/CostRanking/CostRanking';
import { CostReport } from '@screens/insights/CostReport/CostReport';
import { EventGroup } from '@screens/insights/EventGroup/EventGroup';
import { EventReport } from '@screens/insights/EventReport/EventReport';
import { MeasureReport } from '@screens/insights/MeasureReport/MeasureReport';
import { RecencyReport } from '@screens/insights/RecencyReport/RecencyReport';
import { Records } from '@screens/insights/Records/Records';
import { TaskReport } from '@screens/insights/TaskReport/TaskReport';
import { ValueReport } from '@screens/insights/ValueReport/ValueReport';

import type { Screens } from '../types';

export const insightsScreens: Partial<Screens> = {
  Breakdown,
  CategoryReport,
  CostRanking,
  CostReport,
  EventGroup,
  EventReport,
  MeasureReport,
  RecencyReport,
  Records,
  TaskReport,
  ValueReport,
};
