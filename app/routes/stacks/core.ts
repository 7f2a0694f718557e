import { CostEditorScreen } from '@screens/costs/CostEditorScreen/CostEditorScreen';
import { CostsScreen } from '@screens/costs/CostsScreen/CostsScreen';
import { EventDetailScreen } from '@screens/events/EventDetailScreen/EventDetailScreen';
import { EventEditorScreen } from '@screens/events/EventEditorScreen/EventEditorScreen';
import { PartnerScreen } from '@screens/partner/PartnerScreen/PartnerScreen';
import { ProjectDetailScreen } from '@screens/projects/ProjectDetailScreen/ProjectDetailScreen';
import { ProjectEditorScreen } from '@screens/projects/ProjectEditorScreen/ProjectEditorScreen';
import { ProjectsScreen } from '@screens/projects/ProjectsScreen/ProjectsScreen';
import { WishEditorScreen } from '@screens/wishes/WishEditorScreen/WishEditorScreen';
import { WishesScreen } from '@screens/wishes/WishesScreen/WishesScreen';

import { Tabs } from '../Tabs';
import type { Screens } from '../types';

export const coreScreens: Partial<Screens> = {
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
};
