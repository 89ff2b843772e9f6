import { errorWords, terms } from '@toeboard/domain/words';
import type { en } from '../en';
import assets from './assets.json';
import auth from './auth.json';
import briefing from './briefing.json';
import capture from './capture.json';
import clock from './clock.json';
import common from './common.json';
import daywork from './daywork.json';
import defects from './defects.json';
import diary from './diary.json';
import documents from './documents.json';
import errors from './errors.json';
import forms from './forms.json';
import me from './me.json';
import preferences from './preferences.json';
import projects from './projects.json';
import readiness from './readiness.json';
import records from './records.json';
import rollCall from './roll-call.json';
import sync from './sync.json';

export const es: typeof en = {
  assets,
  auth,
  briefing,
  capture,
  clock,
  common,
  daywork,
  defects,
  diary,
  documents,
  errors: { ...errorWords.es, ...errors },
  forms,
  me,
  preferences,
  projects,
  readiness,
  records,
  rollCall,
  sync,
  terms: terms.es,
};
