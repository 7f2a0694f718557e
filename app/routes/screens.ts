import { DeleteAccountScreen } from '@screens/account/DeleteAccountScreen';
import { PasswordScreen } from '@screens/account/PasswordScreen';
import { SyncStateScreen } from '@screens/account/SyncStateScreen/SyncStateScreen';
import { CategoriesScreen } from '@screens/categories/CategoriesScreen';
import { CategoryEditorScreen } from '@screens/categories/CategoryEditorScreen/CategoryEditorScreen';
import { CostEditorScreen } from '@screens/costs/CostEditorScreen/CostEditorScreen';
import { CostsScreen } from '@screens/costs/CostsScreen/CostsScreen';
import { RepeatingCostEditorScreen } from '@screens/costs/repeating/RepeatingCostEditorScreen';
import { RepeatingCostsScreen } from '@screens/costs/repeating/RepeatingCostsScreen';
import { EventDetailScreen } from '@screens/details/EventDetailScreen/EventDetailScreen';
import { ProjectDetailScreen } from '@screens/details/ProjectDetailScreen';
import { EventEditorScreen } from '@screens/events/EventEditorScreen/EventEditorScreen';
import { ExportEverythingScreen } from '@screens/export/ExportEverythingScreen';
import { ExportScreen } from '@screens/export/ExportScreen';
import { CheckInScreen } from '@screens/goals/CheckInScreen';
import { GoalEditorScreen } from '@screens/goals/GoalEditorScreen/GoalEditorScreen';
import { GoalScreen } from '@screens/goals/GoalScreen/GoalScreen';
import { ImportScreen } from '@screens/import/ImportScreen';
import { CostReportScreen } from '@screens/insights/CostReportScreen/CostReportScreen';
import { RecordsScreen } from '@screens/insights/RecordsScreen/RecordsScreen';
import { SubjectScreen } from '@screens/insights/SubjectScreen/SubjectScreen';
import { TaskReportScreen } from '@screens/insights/TaskReportScreen/TaskReportScreen';
import { ValueReportScreen } from '@screens/insights/ValueReportScreen';
import { ExpiryEditorScreen } from '@screens/pantry/ExpiryEditorScreen';
import { ExpiryScreen } from '@screens/pantry/ExpiryScreen';
import { ProductEditorScreen } from '@screens/pantry/ProductEditorScreen';
import { ProductsScreen } from '@screens/pantry/ProductsScreen';
import { ScanScreen } from '@screens/pantry/ScanScreen/ScanScreen';
import { ShoppingEditorScreen } from '@screens/pantry/ShoppingEditorScreen';
import { ShoppingScreen } from '@screens/pantry/ShoppingScreen';
import { HouseholdScreen } from '@screens/partner/HouseholdScreen';
import { PartnerScreen } from '@screens/partner/PartnerScreen';
import { ProjectEditorScreen } from '@screens/projects/ProjectEditorScreen/ProjectEditorScreen';
import { ProjectsScreen } from '@screens/projects/ProjectsScreen';
import { RateEditorScreen } from '@screens/rates/RateEditorScreen';
import { RatesScreen } from '@screens/rates/RatesScreen';
import { PaywallScreen } from '@screens/receipts/PaywallScreen';
import { AnalyseScreen } from '@screens/review/AnalyseScreen/AnalyseScreen';
import { InsightScreen } from '@screens/review/InsightScreen';
import { PatternsScreen } from '@screens/review/PatternsScreen';
import { ReviewScreen } from '@screens/review/ReviewScreen';
import { ShareScreen } from '@screens/review/ShareScreen';
import { TaskEditorScreen } from '@screens/tasks/TaskEditorScreen/TaskEditorScreen';
import { TasksScreen } from '@screens/tasks/TasksScreen';
import { MemoriesScreen } from '@screens/timeline/MemoriesScreen';
import { WishEditorScreen } from '@screens/wishes/WishEditorScreen';
import { WishesScreen } from '@screens/wishes/WishesScreen/WishesScreen';

import { Tabs } from './Tabs';
import type { Screens } from './types';

export const SCREENS: Screens = {
  Home: Tabs,
  Costs: CostsScreen,
  CostEditor: CostEditorScreen,
  Categories: CategoriesScreen,
  CategoryEditor: CategoryEditorScreen,
  RepeatingCosts: RepeatingCostsScreen,
  RepeatingCostEditor: RepeatingCostEditorScreen,
  EventDetail: EventDetailScreen,
  EventEditor: EventEditorScreen,
  Household: HouseholdScreen,
  Projects: ProjectsScreen,
  ProjectDetail: ProjectDetailScreen,
  ProjectEditor: ProjectEditorScreen,
  Partner: PartnerScreen,
  Wishes: WishesScreen,
  WishEditor: WishEditorScreen,

  Tasks: TasksScreen,
  TaskEditor: TaskEditorScreen,

  CostReport: CostReportScreen,
  Records: RecordsScreen,
  Subject: SubjectScreen,
  TaskReport: TaskReportScreen,
  ValueReport: ValueReportScreen,

  Goal: GoalScreen,
  GoalEditor: GoalEditorScreen,
  CheckIn: CheckInScreen,
  Memories: MemoriesScreen,

  Review: ReviewScreen,
  ShareReview: ShareScreen,
  Patterns: PatternsScreen,
  Analyse: AnalyseScreen,
  Insight: InsightScreen,

  Expiry: ExpiryScreen,
  ExpiryEditor: ExpiryEditorScreen,
  Products: ProductsScreen,
  ProductEditor: ProductEditorScreen,
  Scan: ScanScreen,
  Shopping: ShoppingScreen,
  ShoppingEditor: ShoppingEditorScreen,

  Rates: RatesScreen,
  RateEditor: RateEditorScreen,
  Paywall: PaywallScreen,
  Export: ExportScreen,
  ExportEverything: ExportEverythingScreen,
  Import: ImportScreen,

  SyncState: SyncStateScreen,
  Password: PasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};
