import type { Field, RecordDraft, Template } from '@toeboard/domain';
import type { ComponentType, ReactNode } from 'react';
import type { DraftEditor } from '../drafts/use-draft-editor';

export type RecordEditor = DraftEditor<RecordDraft>;

export interface PartProps {
  editor: RecordEditor;
  template?: Template;
}

export interface FieldProps {
  editor: RecordEditor;
  field: Field;
  /** All of the record's fields. */
  fields: readonly Field[];
  /** A round button to go beside its label. */
  action?: ReactNode;
  /** Called as the cursor leaves a number. */
  onTyped?: () => void;
}

export interface LastQuestion {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** What a kind of record adds to the one form. */
export interface KindParts {
  Intro?: ComponentType<PartProps>;
  AfterField?: ComponentType<FieldProps>;
  Outro?: ComponentType<PartProps>;
  /** By key, for the built-in fields that need more than their type's control. */
  controls?: Record<string, ComponentType<FieldProps>>;
  /** Which steps are done, where counting the answers would mislead. */
  steps?: (draft: RecordDraft) => boolean[];
  /** Anything that must be confirmed before this draft is submitted. */
  lastQuestion?: (draft: RecordDraft) => LastQuestion | null;
}
