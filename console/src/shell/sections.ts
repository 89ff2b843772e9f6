import {
  mdiAccountMultipleOutline,
  mdiAlertOutline,
  mdiCellphone,
  mdiClipboardCheckOutline,
  mdiClockOutline,
  mdiDomain,
  mdiExcavator,
  mdiFolderOutline,
  mdiFormatListChecks,
  mdiHistory,
  mdiMapMarkerRadiusOutline,
  mdiScaleUnbalanced,
  mdiViewDashboardOutline,
} from '@mdi/js';

/** Each section's name is also its path, and its file of words. */
export const sectionIcons = {
  dashboard: mdiViewDashboardOutline,
  records: mdiClipboardCheckOutline,
  defects: mdiAlertOutline,
  timesheets: mdiClockOutline,
  checks: mdiScaleUnbalanced,
  projects: mdiMapMarkerRadiusOutline,
  people: mdiAccountMultipleOutline,
  templates: mdiFormatListChecks,
  assets: mdiExcavator,
  documents: mdiFolderOutline,
  devices: mdiCellphone,
  audit: mdiHistory,
  organisation: mdiDomain,
};

export const sectionGroups = [
  {
    name: 'site',
    who: 'staff',
    sections: ['dashboard', 'records', 'defects', 'timesheets', 'checks'],
  },
  {
    name: 'setUp',
    who: 'admin',
    sections: ['projects', 'people', 'templates', 'assets', 'documents'],
  },
  { name: 'admin', who: 'admin', sections: ['devices', 'audit', 'organisation'] },
] as const;
