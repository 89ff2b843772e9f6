import { router } from 'expo-router';
import type { Summary } from '~/models/cache';
import type { Draft } from '~/models/outbox';

/** A screen opened by a link has nothing behind it, so it leads home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen, and opens the one that the app would open at launch. */
export function startAfresh() {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

const draftScreens = { record: '/fill', defect: '/defect/draft', defectEvent: '/defect' };

export const draftPath = ({ type, subject }: Draft) => `${draftScreens[type]}/${subject.id}`;

export const detailPath = ({ kind, id }: Pick<Summary, 'kind' | 'id'>) =>
  `${kind === 'defect' ? '/defect' : '/record'}/${id}`;
