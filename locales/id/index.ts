import type { Translations } from '../en';

import { account } from './account';
import { auth } from './auth';
import { box } from './box';
import { common } from './common';
import { dates } from './dates';
import { errors } from './errors';
import { farms } from './farms';
import { issues } from './issues';
import { labels } from './labels';
import { layout } from './layout';
import { members } from './members';
import { parameters } from './parameters';
import { production } from './production';
import { reports } from './reports';
import { rounds } from './rounds';
import { rows } from './rows';
import { scanner } from './scanner';
import { settings } from './settings';
import { shell } from './shell';
import { statuses } from './statuses';
import { sync } from './sync';
import { timeline } from './timeline';
import { today } from './today';
import { water } from './water';

export const id: Translations = {
  account,
  auth,
  box,
  common,
  dates,
  errors,
  farms,
  issues,
  labels,
  layout,
  members,
  parameters,
  production,
  reports,
  rounds,
  rows,
  scanner,
  settings,
  shell,
  statuses,
  sync,
  timeline,
  today,
  water,
};
