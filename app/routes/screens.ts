import { DeleteAccountScreen } from '@screens/account/DeleteAccountScreen/DeleteAccountScreen';
import { PasswordScreen } from '@screens/account/PasswordScreen/PasswordScreen';
import { SyncStateScreen } from '@screens/account/SyncStateScreen/SyncStateScreen';
import { CostEditorScreen } from '@screens/costs/CostEditorScreen/CostEditorScreen';
import { CostsScreen } from '@screens/costs/CostsScreen/CostsScreen';
import { EventDetailScreen } from '@screens/events/EventDetailScreen/EventDetailScreen';
import { EventEditorScreen } from '@screens/events/EventEditorScreen/EventEditorScreen';
import { ExportScreen } from '@screens/export/ExportScreen/ExportScreen';
import { CheckInScreen } from '@screens/goals/CheckInScreen/CheckInScreen';
import { GoalEditor } from '@screens/goals/GoalEditor/GoalEditor';
import { GoalScreen } from '@screens/goals/GoalScreen/GoalScreen';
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
import { ExpiryEditor } from '@screens/pantry/ExpiryEditor/ExpiryEditor';
import { ExpiryScreen } from '@screens/pantry/ExpiryScreen/ExpiryScreen';
import { ProductEditor } from '@screens/pantry/ProductEditor/ProductEditor';
import { ProductsScreen } from '@screens/pantry/ProductsScreen/ProductsScreen';
import { ScanScreen } from '@screens/pantry/ScanScreen/ScanScreen';
import { ShoppingEditor } from '@screens/pantry/ShoppingEditor/ShoppingEditor';
import { ShoppingScreen } from '@screens/pantry/ShoppingScreen/ShoppingScreen';
import { PartnerScreen } from '@screens/partner/PartnerScreen/PartnerScreen';
import { ProjectDetailScreen } from '@screens/projects/ProjectDetailScreen/ProjectDetailScreen';
import { ProjectEditorScreen } from '@screens/projects/ProjectEditorScreen/ProjectEditorScreen';
import { ProjectsScreen } from '@screens/projects/ProjectsScreen/ProjectsScreen';
import { PaywallScreen } from '@screens/receipts/PaywallScreen/PaywallScreen';
import { AnalyseScreen } from '@screens/review/AnalyseScreen/AnalyseScreen';
import { InsightScreen } from '@screens/review/InsightScreen/InsightScreen';
import { PatternsScreen } from '@screens/review/PatternsScreen/PatternsScreen';
import { ReviewScreen } from '@screens/review/ReviewScreen/ReviewScreen';
import { ShareScreen } from '@screens/review/ShareScreen/ShareScreen';
import { TaskEditor } from '@screens/tasks/TaskEditor/TaskEditor';
import { TasksScreen } from '@screens/tasks/TasksScreen/TasksScreen';
import { MemoriesScreen } from '@screens/timeline/MemoriesScreen/MemoriesScreen';
import { WishEditorScreen } from '@screens/wishes/WishEditorScreen/WishEditorScreen';
import { WishesScreen } from '@screens/wishes/WishesScreen/WishesScreen';

import { Tabs } from './Tabs';
import type { Screens } from './types';

export const SCREENS: Screens = {
  Home: Tabs,
  Costs: CostsScreen,
  CostEditor: CostEditorScreen,
  EventDetail: EventDetailScreen,
  EventEditor: EventEditorScreen,
  Projects: ProjectsScreen,
  ProjectDetail: ProjectDetailScreen,
  ProjectEditor: ProjectEditorScreen,
  Partner: PartnerScreen,
  Wishes: WishesScreen,
  WishEditor: WishEditorScreen,

  Tasks: TasksScreen,
  TaskEditor,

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

  Goal: GoalScreen,
  GoalEditor,
  CheckIn: CheckInScreen,
  Memories: MemoriesScreen,

  Review: ReviewScreen,
  ShareReview: ShareScreen,
  Patterns: PatternsScreen,
  Analyse: AnalyseScreen,
  Insight: InsightScreen,

  Expiry: ExpiryScreen,
  ExpiryEditor,
  Products: ProductsScreen,
  ProductEditor,
  Scan: ScanScreen,
  Shopping: ShoppingScreen,
  ShoppingEditor,

  Paywall: PaywallScreen,
  Export: ExportScreen,

  SyncState: SyncStateScreen,
  Password: PasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};
