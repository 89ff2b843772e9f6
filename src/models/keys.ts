import { mediaExtensions, sha256OfText, type Media } from '@toeboard/domain';

/** Raised whenever a stored key or shape changes. */
export const STORAGE_FORMAT = 1;

export const shortHash = (text: string) => sha256OfText(text).slice(0, 16);

/** Everything of one user on one server lives under this, among both keys and files. */
export const scopeOf = (serverUrl: string, userId: string) => shortHash(`${serverUrl} ${userId}`);

export const INSTALL_KEY = 'install';

/** Within a scope. Those that end in a slash are prefixes. */
export const keys = {
  items: 'item/',
  sent: 'sent/',
  setup: 'setup',
  cursor: 'cursor',
  currentProject: 'current-project',
  templates: 'templates/',
  projects: 'cache/',
  ownClockEvents: 'own-clock/',
  ownCorrections: 'own-corrections/',
  clockTap: 'clock-tap',
  photoTarget: 'photo-target',
  documentShelf: 'document-shelf',
  seenConflicts: 'seen-conflicts',
  returnComments: 'return-comments',
  rollCalls: 'roll-calls',
  syncLog: 'sync-log',
} as const;

export const secretKeys = {
  tokens: (scope: string) => `tokens.${scope}`,
  verifier: (serverUrl: string, email: string) => `verifier.${shortHash(`${serverUrl} ${email}`)}`,
};

export const folders = {
  largeValues: 'large',
  mirror: (scope: string) => `${scope}/mirror`,
  ownMedia: (scope: string) => `${scope}/own`,
  fetchedMedia: (scope: string, projectId: string) => `${scope}/fetched/${projectId}`,
  documents: (scope: string) => `${scope}/documents`,
};

export const sharedPdfPath = (scope: string) => `${scope}/shared.pdf`;

export const mediaFileName = ({ id, mime }: Pick<Media, 'id' | 'mime'>) =>
  `${id}.${mediaExtensions[mime]}`;

export const ownMediaPath = (scope: string, media: Pick<Media, 'id' | 'mime'>) =>
  `${folders.ownMedia(scope)}/${mediaFileName(media)}`;
