import {
  mdiAccountMultipleOutline,
  mdiAlertOutline,
  mdiCalendarRefreshOutline,
  mdiCellphone,
  mdiClipboardCheckOutline,
  mdiClockOutline,
  mdiDomain,
  mdiExcavator,
  mdiFolderOutline,
  mdiFolderZipOutline,
  mdiFormatListChecks,
  mdiHistory,
  mdiKeyOutline,
  mdiMapMarkerRadiusOutline,
  mdiScaleUnbalanced,
  mdiShieldCheckOutline,
  mdiViewDashboardOutline,
} from '@mdi/js';

/** Each section's name is also its path, and its file of words. */
export const sectionIcons = {
  dashboard: mdiViewDashboardOutline,
  readiness: mdiShieldCheckOutline,
  records: mdiClipboardCheckOutline,
  defects: mdiAlertOutline,
  timesheets: mdiClockOutline,
  checks: mdiScaleUnbalanced,
  pack: mdiFolderZipOutline,
  projects: mdiMapMarkerRadiusOutline,
  people: mdiAccountMultipleOutline,
  templates: mdiFormatListChecks,
  assets: mdiExcavator,
  schedules: mdiCalendarRefreshOutline,
  documents: mdiFolderOutline,
  devices: mdiCellphone,
  audit: mdiHistory,
  keys: mdiKeyOutline,
  organisation: mdiDomain,
};

export const sectionGroups = [
  {
    name: 'site',
    who: 'staff',
    sections: ['dashboard', 'readiness', 'records', 'defects', 'timesheets', 'checks', 'pack'],
  },
  {
    name: 'setUp',
    who: 'admin',
    sections: ['projects', 'people', 'templates', 'assets', 'schedules', 'documents'],
  },
  { name: 'admin', who: 'admin', sections: ['devices', 'audit', 'keys', 'organisation'] },
] as const;
