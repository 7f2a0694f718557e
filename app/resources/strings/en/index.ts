import { account } from './account';
import { categories } from './categories';
import { common } from './common';
import { costs } from './costs';
import { dataExport } from './dataExport';
import { dataImport } from './dataImport';
import { events } from './events';
import { goals } from './goals';
import { insights } from './insights';
import { install } from './install';
import { log } from './log';
import { pantry } from './pantry';
import { partner } from './partner';
import { photos } from './photos';
import { problems } from './problems';
import { projects } from './projects';
import { rates } from './rates';
import { receipts } from './receipts';
import { repeating } from './repeating';
import { review } from './review';
import { subject } from './subject';
import { tasks } from './tasks';
import { timeline } from './timeline';
import { wishes } from './wishes';

export const en = {
  account,
  categories,
  common,
  costs,
  dataExport,
  dataImport,
  events,
  goals,
  insights,
  install,
  log,
  pantry,
  partner,
  photos,
  problems,
  projects,
  rates,
  repeating,
  receipts,
  review,
  subject,
  tasks,
  timeline,
  wishes,
};
