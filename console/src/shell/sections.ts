import {
  mdiAccountMultipleOutline,
  mdiAlertOutline,
  mdiCellphone,
  mdiClipboardCheckOutline,
  mdiDomain,
  mdiExcavator,
  mdiFolderOutline,
  mdiFormatListChecks,
  mdiHistory,
  mdiMapMarkerRadiusOutline,
} from '@mdi/js';

/** Each section's name is also its path, and its file of words. */
export const sectionIcons = {
  records: mdiClipboardCheckOutline,
  defects: mdiAlertOutline,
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
  { name: 'site', who: 'staff', sections: ['records', 'defects'] },
  {
    name: 'setUp',
    who: 'admin',
    sections: ['projects', 'people', 'templates', 'assets', 'documents'],
  },
  { name: 'admin', who: 'admin', sections: ['devices', 'audit', 'organisation'] },
] as const;
